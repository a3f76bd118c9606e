import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Holds any way of leaving the screen while it has unsaved text. Pass the result to DiscardDialog. */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedText, ({ data }) => setHeldAction(data.action));

  return {
    visible: heldAction !== undefined,
    onClose: () => setHeldAction(undefined),
    onDiscard: () => heldAction && navigation.dispatch(heldAction),
  };
}
