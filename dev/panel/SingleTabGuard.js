import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState } from 'react';
import EmptyState from '../../mobile/src/components/EmptyState';

const NOTICE_DELAY_MS = 1000;

/** The browser's SQLite can be open in one tab only, so a second tab waits until the first one closes. */
export default function SingleTabGuard({ children }) {
  const [status, setStatus] = useState('requesting');

  useEffect(() => {
    const timer = setTimeout(() => setStatus('waiting'), NOTICE_DELAY_MS);
    const { promise: lockRelease, resolve: releaseLock } = Promise.withResolvers();
    navigator.locks.request('roadlark-database', () => {
      clearTimeout(timer);
      setStatus('acquired');
      return lockRelease;
    });
    return releaseLock;
  }, []);

  if (status === 'acquired') return children;
  return (
    status === 'waiting' && (
      <EmptyState icon={AppWindow} title="Roadlark is open in another tab" text="Close that tab to continue here." />
    )
  );
}
