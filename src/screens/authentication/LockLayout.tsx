import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {Logo} from '@components/atoms/Logo';
import {createStylesHook, SPACING, useIsLargeText} from '@theme';

import {useIsCompactHeight} from './useIsCompactHeight';

interface LockLayoutProps {
  title: string;
  message?: string;
  /** Stays at the bottom, so that a status message never moves a key under the user's thumb. */
  controls: ReactNode;
  onCancel?(): void;
  children?: ReactNode;
}

export function LockLayout({title, message, controls, onCancel, children}: LockLayoutProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  // Beside a Cancel button, the logo keeps the title from overlapping that button.
  const isLogoVisible = !isCompact || !isLargeText || onCancel !== undefined;

  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        bounces={false}
        // Taps in the Forgot PIN dialog pass through this ancestor.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        <View style={styles.header}>
          {isLogoVisible && <Logo size={isCompact ? 52 : 72} />}
          <AppText
            role="heading"
            variant="title"
            color="onPrimary"
            align="center"
            style={!isCompact && styles.title}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="onPrimarySecondary" align="center">
              {message}
            </AppText>
          )}
          {children}
        </View>
        <View style={[styles.controls, isCompact && styles.compactControls]}>{controls}</View>
      </ScrollView>
      {onCancel && (
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('common.cancel')}
          style={[styles.cancelButton, {top: insets.top}]}
          onPress={() => onCancel()}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.primary},
  content: {flexGrow: 1, gap: 8, paddingHorizontal: 24, paddingVertical: 32},
  compactContent: {paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap},
  header: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gap},
  title: {marginTop: 8, fontSize: 22, lineHeight: 28},
  controls: {gap: SPACING.gap},
  compactControls: {gap: 8},
  cancelButton: {position: 'absolute', left: SPACING.gap, marginTop: 6},
}));
