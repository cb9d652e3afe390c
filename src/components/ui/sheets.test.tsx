import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen, userEvent } from '@testing-library/react-native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { darkColors } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { ConfirmationSheet } from './ConfirmationSheet';
import { ModalSheet } from './ModalSheet';
import { OptionSheet } from './OptionSheet';
import { OverflowMenu } from './OverflowMenu';

function renderWithPortal(element: ReactElement) {
  jest.useFakeTimers();
  render(element, { wrapper: BottomSheetModalProvider });
  return { user: userEvent.setup() };
}

describe('ModalSheet', () => {
  function Sheet({ title = 'Queue', visible = true, onClose = () => {} }) {
    return (
      <ModalSheet title={title} visible={visible} onClose={onClose}>
        {null}
      </ModalSheet>
    );
  }

  test('opens when visible becomes true', async () => {
    renderWithPortal(<Sheet visible={false} />);

    screen.rerender(<Sheet />);

    expect(await screen.findByRole('heading', { name: 'Queue' })).toBeOnTheScreen();
  });

  test('closes when visible becomes false', async () => {
    renderWithPortal(<Sheet />);
    await screen.findByText('Queue');

    screen.rerender(<Sheet visible={false} />);

    expect(screen.queryByText('Queue', { includeHiddenElements: true })).toBeNull();
  });

  test('does not call onClose when the caller hides it', async () => {
    const onClose = jest.fn();
    renderWithPortal(<Sheet onClose={onClose} />);
    await screen.findByText('Queue');

    screen.rerender(<Sheet visible={false} onClose={onClose} />);

    expect(onClose).not.toHaveBeenCalled();
  });

  test('opens while another sheet closes', async () => {
    renderWithPortal(<Sheet key="queue" />);
    await screen.findByText('Queue');

    screen.rerender(<Sheet key="playlist" title="New playlist" />);

    expect(await screen.findByText('New playlist')).toBeOnTheScreen();
  });

  test("keeps the caller's theme across the portal", async () => {
    renderWithPortal(
      <ThemeProvider colorScheme="dark">
        <Sheet />
      </ThemeProvider>,
    );

    expect(await screen.findByText('Queue')).toHaveStyle({ color: darkColors.contentPrimary });
  });
});

describe('OverflowMenu', () => {
  function renderMenu(item: { label: string; checked?: boolean }) {
    const events: string[] = [];
    const items = [{ ...item, icon: Play, onPress: () => events.push('press') }];
    const { user } = renderWithPortal(
      <OverflowMenu visible title="Track" items={items} onClose={() => events.push('close')} />,
    );
    return { user, events };
  }

  test('closes before it runs the pressed item', async () => {
    const { user, events } = renderMenu({ label: 'Play next' });

    await user.press(await screen.findByRole('button', { name: 'Play next' }));

    expect(events).toEqual(['close', 'press']);
  });

  test('stays open when a switch item is pressed', async () => {
    const { user, events } = renderMenu({ label: 'Translation', checked: false });

    await user.press(await screen.findByRole('switch', { name: 'Translation', checked: false }));

    expect(events).toEqual(['press']);
  });
});

describe('OptionSheet', () => {
  const OPTIONS = [
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ];

  function renderSheet() {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    const { user } = renderWithPortal(
      <OptionSheet
        visible
        title="Appearance"
        options={OPTIONS}
        selectedValue="light"
        {...handlers}
      />,
    );
    return { user, ...handlers };
  }

  test('checks only the selected option', async () => {
    renderSheet();

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent('Light');
  });

  test('closes with the value of the pressed option', async () => {
    const { user, onSelect, onClose } = renderSheet();

    await user.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onSelect).toHaveBeenCalledWith('dark');
  });
});

describe('ConfirmationSheet', () => {
  test.each([
    ['Discard', ['close', 'confirm']],
    ['Save', ['close', 'secondaryAction']],
    ['Cancel', ['close']],
  ])('pressing %s emits %j', async (buttonLabel, expectedEvents) => {
    const events: string[] = [];
    const { user } = renderWithPortal(
      <ConfirmationSheet
        visible
        title="Discard changes?"
        message="Your edits are not saved yet."
        confirmLabel="Discard"
        onConfirm={() => events.push('confirm')}
        secondaryAction={{ label: 'Save', onPress: () => events.push('secondaryAction') }}
        onClose={() => events.push('close')}
      />,
    );

    await user.press(await screen.findByRole('button', { name: buttonLabel }));

    expect(events).toEqual(expectedEvents);
  });
});
