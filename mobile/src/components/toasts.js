import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from '../i18n/translateError';

let currentToastId;

/** Shows a short message. `actionLabel` with `onAction` adds a button, such as Undo. `id` names it for `hideToast`. */
export function showToast(text, { type = 'success', id, actionLabel, onAction } = {}) {
  currentToastId = id;
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type,
    text1: text,
    visibilityTime: onAction || type === 'error' ? 6000 : 3000,
    props: { actionLabel, onAction },
  });
}

/** Hides the toast `id`, unless another one has replaced it. */
export function hideToast(id) {
  if (id === currentToastId) Toast.hide();
}

export const showErrorToast = (t, error) => showToast(translateError(t, error), { type: 'error' });
