import {
  usePreventRemove,
  type NavigationAction
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStackNavigation } from '@/lib/routes';

export interface DiscardGuard {
  /** True while a back action waits for `confirmDiscard` or `cancelDiscard`. */
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Goes back without asking. */
  closeScreen: () => void;
}

/** Intercepts leaving the screen while it has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useStackNavigation();
  const isClosing = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(null),
    closeScreen: () => {
      // A second tap during the transition must not close the screen below.
      if (!isClosing.current) {
        isClosing.current = true;
        navigation.goBack();
      }
    }
  };
}
