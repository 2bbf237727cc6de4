import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Intercepts Cancel, Back and the swipe gesture while the screen has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [allowedAction, setAllowedAction] = useState<NavigationAction | null>(null);
  const isGuarding = hasUnsavedChanges && allowedAction === null;

  usePreventRemove(isGuarding, ({data}) => setBlockedAction(data.action));

  // react-native-screens can freeze on iOS when it cancels a swipe that has already started.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: !isGuarding});
  }, [isGuarding, navigation]);

  // An effect runs after usePreventRemove has stopped intercepting.
  useEffect(() => {
    if (allowedAction !== null) {
      navigation.dispatch(allowedAction);
    }
  }, [allowedAction, navigation]);

  return {
    /** The props of a `DiscardDialog`, or null while there is nothing to ask. */
    discardPrompt: blockedAction && {
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        setAllowedAction(blockedAction);
      },
    },
    /** Leaves without the prompt, for example after saving. */
    leaveScreen: (action: NavigationAction = CommonActions.goBack()) =>
      setAllowedAction(current => current ?? action),
  };
}
