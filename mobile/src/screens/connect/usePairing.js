import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/toasts';
import { parsePairingLink } from '../../domain/pairingLink';
import { completeOnboarding } from '../../redux/slices/settingsSlice';
import { selectWorkspace } from '../../redux/slices/workspaceSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import { describeUnsentData } from './describeUnsentData';

const isRefusedCode = ({ status }) => status >= 400 && status < 500 && status !== 429;

/** `pairWithLink(text)` shows the link's host, asks, and exchanges its code. Calls made meanwhile are ignored. */
export function usePairing({ onConnected, onError }) {
  const { t, i18n } = useTranslation('connect');
  const runtime = useRuntime();
  const { services, session, store, select } = runtime;
  const confirm = useConfirm();
  const [isConnecting, setIsConnecting] = useState(false);
  // A ref, because the camera reports one code several times before the next render.
  const isBusy = useRef(false);

  async function confirmHost(host) {
    const workspace = select(selectWorkspace);
    const consequences = workspace
      ? [t('confirm.replaces', { name: workspace.name }), ...(await describeUnsentData(runtime, t))]
      : [];
    return confirm({
      title: t('confirm.title', { host }),
      text: [t('confirm.text'), ...consequences].join(' '),
      confirmLabel: t('confirm.action'),
    });
  }

  async function pairWithLink(text) {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      const link = parsePairingLink(text, services.allowedProtocols);
      if (!(await confirmHost(link.host))) return;
      setIsConnecting(true);
      await session.connect(link);
      showToast(t('connected', { name: select(selectWorkspace).name }));
      onConnected?.();
      store.dispatch(completeOnboarding(i18n.language));
    } catch (error) {
      onError(isRefusedCode(error) ? { code: 'PAIRING_CODE_EXPIRED' } : error);
    } finally {
      isBusy.current = false;
      setIsConnecting(false);
    }
  }

  return { pairWithLink, isConnecting };
}
