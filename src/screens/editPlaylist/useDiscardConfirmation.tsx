import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

/**
 * While `hasChanges` is true, `sheet` asks before any navigation removes the screen: a button,
 * Android's Back or the swipe. `leaveScreen` dispatches an action without asking.
 */
export function useDiscardConfirmation(hasChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function leaveScreen(action: NavigationAction) {
    isLeavingRef.current = true;
    navigation.dispatch(action);
  }

  const sheet = pendingAction && (
    <ConfirmationSheet
      visible
      title="Discard changes?"
      message="Your changes to this playlist haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leaveScreen(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );

  return { leaveScreen, sheet };
}
