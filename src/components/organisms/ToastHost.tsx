import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';

import {createStylesHook, RADIUS, SHADOWS, SIZES, SPACING} from '@theme';

import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {TextButton} from '../atoms/TextButton';
import {hideToast, type ToastAction} from '../toast';

// Clears the bottom bar with its raised button, and a screen's action bar.
const BOTTOM_OFFSET = 100;

type ToastContentProps = ToastConfigParams<{action?: ToastAction}>;

function ToastContent({type, text1, isVisible, props: {action}}: ToastContentProps) {
  const styles = useStyles();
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
    <View role={isError ? 'alert' : 'status'} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'negative' : 'positive'}
      />
      <AppText variant="label" weight="medium" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          isInline
          // The toast's swipe handler would otherwise take over a tap that moves 3 points.
          cancelable={false}
          label={action.label}
          style={styles.action}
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
      topOffset={insets.top + SPACING.gap}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    minHeight: SIZES.control,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  message: {flex: 1},
  action: {maxWidth: '45%'},
}));
