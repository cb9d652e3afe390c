import { useState, type ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { launchTestApp } from '@test/launchTestApp';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Artwork } from './Artwork';
import { ArtworkMosaic } from './ArtworkMosaic';
import { RoundedButton } from './RoundedButton';
import { SearchField } from './SearchField';
import { Stepper } from './Stepper';
import { TextField } from './TextField';

async function renderWithPlatform(element: ReactElement) {
  const app = await launchTestApp();
  render(element, { wrapper: (props) => <ServicesContext value={app} {...props} /> });
  return { platform: app.platform, user: userEvent.setup() };
}

describe('RoundedButton', () => {
  test.each([
    [{}, 1],
    [{ disabled: true }, 0],
    [{ busy: true }, 0],
  ])('with props %j, a press calls onPress %d times', async (props, expectedCallCount) => {
    const onPress = jest.fn();
    const { user } = await renderWithPlatform(
      <RoundedButton label="Sign in" onPress={onPress} {...props} />,
    );

    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('exposes the busy state to screen readers', async () => {
    await renderWithPlatform(<RoundedButton label="Sign in" onPress={jest.fn()} busy />);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });
});

describe('Stepper', () => {
  async function renderStepper(value: number) {
    const onValueChange = jest.fn();
    const { user } = await renderWithPlatform(
      <Stepper
        label="speed"
        value={value}
        minimum={0.5}
        maximum={1.5}
        step={0.1}
        onValueChange={onValueChange}
      />,
    );
    return { user, onValueChange };
  }

  test.each([
    ['Increase speed', 0.7, 0.8],
    ['Decrease speed', 0.8, 0.7],
  ])('%s changes %d to exactly %d', async (name, value, expectedValue) => {
    const { user, onValueChange } = await renderStepper(value);

    await user.press(screen.getByRole('button', { name }));

    expect(onValueChange).toHaveBeenCalledWith(expectedValue);
  });

  test('clamps a step that would exceed maximum', async () => {
    const { user, onValueChange } = await renderStepper(1.45);

    await user.press(screen.getByRole('button', { name: 'Increase speed' }));

    expect(onValueChange).toHaveBeenCalledWith(1.5);
  });

  test.each([
    ['Decrease speed', 0.5],
    ['Increase speed', 1.5],
  ])('disables %s at %d', async (name, value) => {
    await renderStepper(value);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('TextField', () => {
  function NameField(props: { value: string; error?: string }) {
    return <TextField label="Name" onChangeText={() => {}} {...props} />;
  }

  test('keeps the typed text while value is behind it', async () => {
    const { user } = await renderWithPlatform(<NameField value="" />);
    await user.type(screen.getByLabelText('Name'), 'Drive');

    screen.rerender(<NameField value="Dri" />);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drive');
  });

  test('replaces the typed text with a value that the caller sets', async () => {
    const { user } = await renderWithPlatform(<NameField value="" />);
    await user.type(screen.getByLabelText('Name'), 'Drive');

    screen.rerender(<NameField value="Slow Sunday" />);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Slow Sunday');
  });

  test('announces its error to screen readers', async () => {
    const { platform } = await renderWithPlatform(<NameField value="" error="Enter a name" />);

    expect(platform.announceToScreenReader).toHaveBeenCalledWith('Enter a name');
  });
});

describe('SearchField', () => {
  function StatefulSearchField() {
    const [query, setQuery] = useState('');
    return <SearchField label="Search" value={query} onChangeText={setQuery} />;
  }

  test('has no clear button while it is empty', async () => {
    await renderWithPlatform(<StatefulSearchField />);

    expect(screen.queryByRole('button', { name: 'Clear search' })).toBeNull();
  });

  test('the clear button removes the typed text', async () => {
    const { user } = await renderWithPlatform(<StatefulSearchField />);
    await user.type(screen.getByRole('searchbox'), 'last');

    await user.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('Artwork', () => {
  function getImageUris() {
    return screen.UNSAFE_queryAllByType('CachedImage').map((image) => image.props.uri);
  }

  function failImageLoad() {
    fireEvent(screen.UNSAFE_getByType('CachedImage'), 'error');
  }

  test('removes an image that fails to load', async () => {
    await renderWithPlatform(<Artwork uri="missing.jpg" size={48} />);

    failImageLoad();

    expect(getImageUris()).toEqual([]);
  });

  test('loads the next uri when recycled after a failure', async () => {
    await renderWithPlatform(<Artwork uri="missing.jpg" size={48} />);
    failImageLoad();

    screen.rerender(<Artwork uri="cover.jpg" size={48} />);

    expect(getImageUris()).toEqual(['cover.jpg']);
  });

  test('a mosaic shows the first four distinct covers', async () => {
    await renderWithPlatform(<ArtworkMosaic uris={['a', 'a', 'b', 'c', 'd', 'e']} size={60} />);

    expect(getImageUris()).toEqual(['a', 'b', 'c', 'd']);
  });

  test('a mosaic of fewer than four distinct covers shows only the first', async () => {
    await renderWithPlatform(<ArtworkMosaic uris={['a', 'b', 'c', 'a']} size={60} />);

    expect(getImageUris()).toEqual(['a']);
  });
});
