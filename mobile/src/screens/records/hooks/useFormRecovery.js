import { useEffect } from 'react';
import { writeStoredValue } from '../../../db/repositories/storedValueRepository';
import { useRuntime } from '../../../runtime/RuntimeContext';

const WRITE_DELAY_MS = 500;

/**
 * Keeps a copy of what is typed until the form closes. If the system ends the app first, the same form opens with
 * `recoveredValues` as unsaved changes.
 */
export function useFormRecovery({ getValues, reset, subscribe }, { recoveryKey, recoveredValues }) {
  const { database, reportError } = useRuntime();
  useEffect(() => {
    let timer = null;
    function storeValues(values) {
      clearTimeout(timer);
      timer = null;
      writeStoredValue(database, recoveryKey, values).catch(reportError);
    }
    function scheduleWrite() {
      if (timer === null) timer = setTimeout(() => storeValues(getValues()), WRITE_DELAY_MS);
    }
    if (recoveredValues) reset(recoveredValues, { keepDefaultValues: true });
    const unsubscribe = subscribe({ formState: { values: true }, callback: scheduleWrite });
    return () => {
      unsubscribe();
      storeValues(null);
    };
  }, [database, getValues, recoveredValues, recoveryKey, reportError, reset, subscribe]);
}
