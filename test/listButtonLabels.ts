import { screen } from '@testing-library/react-native';

/** Returns the accessibility labels of the matching buttons, in tree order. */
export function listButtonLabels(name: RegExp): string[] {
  return screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}
