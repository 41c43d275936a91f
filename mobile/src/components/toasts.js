import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from '../i18n/translateError';

/** Shows a short message. `actionLabel` with `onAction` adds a button, such as Undo. */
export function showToast(text, { type = 'success', actionLabel, onAction } = {}) {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type,
    text1: text,
    visibilityTime: onAction || type === 'error' ? 6000 : 3000,
    props: { actionLabel, onAction },
  });
}

export const showErrorToast = (t, error) => showToast(translateError(t, error), { type: 'error' });
