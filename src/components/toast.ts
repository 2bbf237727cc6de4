import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_TIME_MS = {success: 4000, error: 7000};

export interface ToastAction {
  label: string;
  onPress(): void;
}

function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  Toast.show({
    type,
    text1: message,
    props: {action},
    // An error leaves the user on the form, whose footer and keyboard are at the bottom.
    position: type === 'error' ? 'top' : 'bottom',
    visibilityTime: VISIBILITY_TIME_MS[type],
    onShow: () => AccessibilityInfo.announceForAccessibility(message),
  });
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  showToast('success', message, action);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

export function hideToast(): void {
  Toast.hide();
}
