import { useEffect, useState } from 'react';
import { useGetPairingStatusQuery } from '../../services/deviceApi.js';

const POLLING_INTERVAL_MS = 1500;

function useRemainingSeconds(deadlineMs) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.round((deadlineMs - nowMs) / 1000));
}

/** Returns `{ status, deviceName, remainingSeconds }` and polls until the code is used or has expired. */
export function usePairingStatus({ id, deadlineMs }) {
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const [isSettled, setIsSettled] = useState(false);
  const { data } = useGetPairingStatusQuery(id, { pollingInterval: isSettled ? 0 : POLLING_INTERVAL_MS });
  const { status = 'pending', deviceName } = data ?? {};
  if (status !== 'pending' && !isSettled) setIsSettled(true);
  return { status: status === 'pending' && remainingSeconds === 0 ? 'expired' : status, deviceName, remainingSeconds };
}
