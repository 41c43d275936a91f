import { getRequiredConsents } from '@roadlark/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { showToast } from '../../../components/toasts';
import { translateError } from '../../../i18n/translateError';
import { useRuntime } from '../../../runtime/RuntimeContext';

/**
 * Returns `endSession()`, which submits the last words, stores the result and calls `onEnded` with its id, or with
 * null if nothing was said. After a failure the session is intact, and the user keeps or discards it.
 */
export function useSessionEnd({ scenario, session, voice, onEnded }) {
  const { t } = useTranslation('coaching');
  const { consent } = useRuntime();
  const confirm = useConfirm();
  const [isEnding, setIsEnding] = useState(false);

  async function saveSession() {
    await voice.finish();
    if (session.hasSpeech()) await consent.requestConsents(getRequiredConsents({ scenario }));
    const sessionId = session.hasSpeech() ? await session.saveResult() : null;
    if (!sessionId) showToast(t(`${scenario}.noResult`), { type: 'info' });
    onEnded(sessionId);
  }

  async function offerDiscard(error) {
    const question = {
      ...t('endFailed', { returnObjects: true }),
      text: translateError(t, error),
      isDestructive: true,
    };
    if (await confirm(question)) onEnded(null);
  }

  async function endSession() {
    if (isEnding) return;
    setIsEnding(true);
    await saveSession().catch(offerDiscard);
    setIsEnding(false);
  }

  return { isEnding, endSession };
}
