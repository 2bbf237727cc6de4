import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';

import {createStylesHook, RADIUS, SHADOWS, SIZES, SPACING, useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {TextButton} from '../atoms/TextButton';
import {hideToast, type ToastAction} from '../toast';

// Clears a screen's header, so that Back stays within reach.
const TOP_OFFSET = 64;
// Clears the bottom bar with its raised button, and a screen's action bar.
const BOTTOM_OFFSET = 100;

type ToastContentProps = ToastConfigParams<{action?: ToastAction}>;

function ToastContent({type, text1, isVisible, props: {action}}: ToastContentProps) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  // The library keeps a hidden toast mounted off screen, where a screen reader would reach it.
  if (!isVisible) {
    return null;
  }

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  const isError = type === 'error';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        isStacked ? styles.stacked : styles.sideBySide,
        isError && styles.error,
      ]}>
      {!isStacked && (
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'negative' : 'positive'}
        />
      )}
      <AppText variant="label" weight="medium" style={!isStacked && styles.message}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          isInline
          // The toast's swipe handler would otherwise take over a tap that moves 3 points.
          cancelable={false}
          label={action.label}
          style={!isStacked && styles.action}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

function renderToast(params: ToastContentProps) {
  return <ToastContent {...params} />;
}

const TOAST_CONFIG = {success: renderToast, error: renderToast};

/** A modal covers the toast, so dialogs and sheets show their errors inline. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    minHeight: SIZES.control,
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
  },
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  stacked: {alignItems: 'flex-start', justifyContent: 'center'},
  error: {borderColor: colors.negative, backgroundColor: colors.negativeTint},
  message: {flex: 1},
  action: {maxWidth: '45%'},
}));
