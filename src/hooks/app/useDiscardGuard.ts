import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds any way of leaving the screen while it has unsaved text. Pass the result to DiscardDialog. */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedText, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );

  /** Goes back without asking, once the text is saved. */
  function leaveScreen() {
    isSaved.current = true;
    // `goBack` closes the top screen, which is another one if the save outlasted this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    leaveScreen,
    visible: heldAction !== undefined,
    onClose: () => setHeldAction(undefined),
    onDiscard: () => heldAction && navigation.dispatch(heldAction),
  };
}
