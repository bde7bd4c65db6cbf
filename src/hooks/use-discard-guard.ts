import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/** Asks before the back button or gesture leaves a form. Pass `dialog` to `DiscardDialog`. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const blockedAction = useRef<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    blockedAction.current = data.action;
    setIsVisible(true);
  });

  /** Call before navigating away from a form that was saved. */
  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  const dialog = {
    isVisible,
    onCancel: () => {
      blockedAction.current = null;
      setIsVisible(false);
    },
    onConfirm: () => setIsVisible(false),
    // iOS cannot remove a screen while it is still presenting a modal.
    onHidden: () => {
      if (blockedAction.current) navigation.dispatch(blockedAction.current);
    },
  };
  return { dialog, allowLeaving };
}
