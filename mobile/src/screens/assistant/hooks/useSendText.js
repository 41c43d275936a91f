import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showErrorToast } from '../../../components/toasts';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Returns `sendText(text, options)`, which ignores a second tap until the first message is stored. */
export function useSendText() {
  const { t } = useTranslation('assistant');
  const { conversation } = useRuntime();
  const isStoring = useRef(false);

  return async function sendText(text, { scenario, onStored } = {}) {
    if (isStoring.current || !text.trim()) return;
    isStoring.current = true;
    function handleStored() {
      isStoring.current = false;
      onStored?.();
    }
    try {
      const { speechText } = await conversation.sendText({ text, scenario, onStored: handleStored });
      if (speechText) AccessibilityInfo.announceForAccessibility(speechText);
    } catch (error) {
      isStoring.current = false;
      showErrorToast(t, error);
    }
  };
}
