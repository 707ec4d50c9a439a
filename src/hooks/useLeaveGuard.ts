import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Goes back without a question, after the changes were saved. */
  leaveScreen(): void;
}

/** Holds back every way of leaving the screen while it has unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
    } else {
      setHeldAction(action);
    }
  });

  return {
    isConfirming: heldAction !== null,
    cancelLeave: () => setHeldAction(null),
    confirmLeave() {
      setHeldAction(null);
      if (heldAction) {
        navigation.dispatch(heldAction);
      }
    },
    leaveScreen() {
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
