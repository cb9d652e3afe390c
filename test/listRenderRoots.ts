import { screen } from '@testing-library/react-native';

import { actAndFlush } from './renderApp';
import { finishAnimations } from './renderPlayer';

/**
 * Returns the names of the outermost components that `action` renders. A render gives the
 * component's children new props objects, while its own props stay the same.
 */
export async function listRenderRoots(action: () => unknown) {
  // The navigator renders once more from a timer that it starts on mount.
  await finishAnimations();
  const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));
  await actAndFlush(action);

  const renderRoots = screen.UNSAFE_root.findAll(
    ({ props, children }) =>
      previousProps.has(props) &&
      children.some((child) => typeof child !== 'string' && !previousProps.has(child.props)),
  );
  return renderRoots.map(({ type }) => type.name ?? type).sort();
}
