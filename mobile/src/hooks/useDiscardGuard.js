import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ConfirmProvider';

/** Asks before leaving a screen while `isDirty`. Returns `allowLeaving()`, to call after a save and before navigating. */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = { ...t('discardChanges', { returnObjects: true }), isDestructive: true };
    if (isLeavingAllowed.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
