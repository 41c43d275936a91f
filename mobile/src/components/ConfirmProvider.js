import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

const ConfirmContext = createContext(null);

/** Returns `confirm({ title, text, confirmLabel, cancelLabel, isDestructive })`, which resolves with a boolean. */
export const useConfirm = () => useContext(ConfirmContext);

export default function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const confirm = useCallback((options) => new Promise((resolve) => setRequest({ ...options, resolve })), []);
  // A request that another one replaces counts as declined; otherwise its caller would wait forever.
  useEffect(() => () => request?.resolve(false), [request]);

  function resolveDecision(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet isOpen title={request.title} onClose={() => resolveDecision(false)}>
          {Boolean(request.text) && (
            <AppText tone="textSecondary" className="mb-2">
              {request.text}
            </AppText>
          )}
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => resolveDecision(true)}
          />
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('cancel')}
            onPress={() => resolveDecision(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
