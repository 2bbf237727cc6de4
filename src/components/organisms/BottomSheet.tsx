import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook, RADIUS, SPACING} from '@theme';

import {AppText} from '../atoms/AppText';
import {Touchable} from '../atoms/Touchable';
import {ModalOverlay, OVERLAY_ANIMATION_MS} from './ModalOverlay';

const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  /** Takes the whole height and leaves scrolling to `children`, as a long list needs. */
  isFullHeight?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Open while it is mounted. Dragging its header down closes it. */
export function BottomSheet({
  title,
  isTitleHidden = false,
  isFullHeight = false,
  footer,
  onClose,
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = SPACING.gap + (isKeyboardVisible ? 0 : insets.bottom);

  // A layout animation would slide to a stale position, because an Android modal resizes on opening.
  const offsetY = useSharedValue(useWindowDimensions().height);
  useEffect(() => {
    offsetY.set(withTiming(0, {duration: OVERLAY_ANIMATION_MS}));
  }, [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateY: offsetY.get()}]}));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: event => offsetY.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      offsetY.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    },
  });

  return (
    <ModalOverlay label={title} position="bottom" onClose={onClose}>
      <Animated.View style={[styles.sheet, isFullHeight && styles.fullHeight, offsetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Touchable
              aria-label={t('common.close')}
              hitSlop={10}
              style={styles.handleButton}
              onPress={() => onClose()}>
              <View style={styles.handle} />
            </Touchable>
            {!isTitleHidden && (
              <AppText role="heading" variant="section" style={styles.title}>
                {title}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            tabIndex={footer ? 0 : undefined}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && {paddingBottom}]}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.footer, {paddingBottom}]}>{footer}</View>}
      </Animated.View>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: colors.surface,
  },
  fullHeight: {flex: 1},
  handleButton: {alignSelf: 'center', paddingHorizontal: 24, paddingVertical: 10},
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    opacity: 0.35,
    backgroundColor: colors.textSecondary,
  },
  title: {marginBottom: 8, marginHorizontal: SPACING.gutter},
  content: {paddingHorizontal: SPACING.gutter},
  footer: {paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap},
}));
