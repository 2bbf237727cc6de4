import {type ComponentRef, type ReactNode, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook, RADIUS, SPACING, type TintName, useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import type {IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {ModalOverlay, OVERLAY_ANIMATION_MS} from './ModalOverlay';

export interface DialogProps {
  title: string;
  icon: IconName;
  tint?: TintName;
  onClose(): void;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({title, icon, tint = 'amber', onClose, children}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ModalOverlay label={title} position="center" onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
        style={[
          styles.dialog,
          isLargeText && styles.wideDialog,
          {marginBottom: insets.bottom + SPACING.gap},
        ]}>
        <ScrollView
          ref={scrollViewRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isLargeText && styles.compactContent]}
          persistentScrollbar
          onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}>
          <View style={styles.header}>
            {!isLargeText && <IconTile icon={icon} tint={tint} size={40} />}
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
          </View>
          {children}
        </ScrollView>
      </Animated.View>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 420,
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  wideDialog: {width: '94%'},
  content: {gap: SPACING.gap, padding: 24},
  compactContent: {padding: SPACING.gutter},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  title: {flex: 1},
}));
