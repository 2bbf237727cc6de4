import {type ReactNode, useContext, useEffect} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook, SPACING} from '@theme';

import {PrivacyCoverContext, useIsAppLocked} from '../LockContext';

export const OVERLAY_ANIMATION_MS = 180;

/** iOS cannot dismiss a modal that is presenting a share sheet, so the modal must close first. */
export function waitForOverlayDismissal(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, OVERLAY_ANIMATION_MS));
}

interface ModalOverlayProps {
  label: string;
  position: 'center' | 'bottom';
  onClose(): void;
  children: ReactNode;
}

/** The scrim under a dialog or sheet. It is open while it is mounted. */
export function ModalOverlay({label, position, onClose, children}: ModalOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAppLocked = useIsAppLocked();
  const isCovered = useContext(PrivacyCoverContext);

  // A native modal would stay above the lock screen.
  useEffect(() => {
    if (isAppLocked) {
      onClose();
    }
  }, [isAppLocked, onClose]);

  if (isAppLocked) {
    return null;
  }
  // iOS cannot present a modal while another one animates out, so only the content animates.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={() => onClose()}>
      <Animated.View entering={FadeIn.duration(OVERLAY_ANIMATION_MS)} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, isCovered && styles.hidden]}>
        <GestureHandlerRootView
          style={[styles.fill, styles[position], {paddingTop: insets.top + SPACING.gap}]}
          onAccessibilityEscape={onClose}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => onClose()}
          />
          {children}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
  fill: {flex: 1},
  hidden: {opacity: 0},
  center: {justifyContent: 'center'},
  bottom: {justifyContent: 'flex-end'},
}));
