import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrossFade } from './CrossFade';

function renderValueChange() {
  const renderText = (text) => <Text>{text}</Text>;
  render(<CrossFade value="Previous" renderValue={renderText} />);
  screen.rerender(<CrossFade value="Current" renderValue={renderText} />);
}

const listTexts = () => screen.getAllByRole('text').map((text) => text.props.children);

beforeEach(() => jest.useFakeTimers());

test('keeps the previous value below the current one during the fade', () => {
  renderValueChange();

  expect(listTexts()).toEqual(['Previous', 'Current']);
});

test('removes the previous value after the fade', () => {
  renderValueChange();

  act(() => jest.advanceTimersByTime(1_000));

  expect(listTexts()).toEqual(['Current']);
});
