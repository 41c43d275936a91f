import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/toasts';
import { isPairingLink } from '../../domain/pairingLink';
import { useRuntime } from '../../runtime/RuntimeContext';
import { usePairing } from './usePairing';

/** Starts pairing when the system opens the app with a pairing link. */
export default function PairingLinkListener() {
  const { t } = useTranslation('connect');
  const {
    services: { linking },
    reportError,
  } = useRuntime();
  const { pairWithLink } = usePairing({ onError: (error) => showErrorToast(t, error) });
  const handleUrl = useEffectEvent((url) => url && isPairingLink(url) && pairWithLink(url));

  useEffect(() => {
    linking.takeInitialUrl().then((url) => handleUrl(url), reportError);
    return linking.subscribe((url) => handleUrl(url));
  }, [linking, reportError]);

  return null;
}
