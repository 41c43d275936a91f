import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/toasts';
import { useServices } from '../runtime/RuntimeContext';

export function useCopyText() {
  const { t } = useTranslation();
  const { copyText } = useServices();
  return (text) =>
    copyText(text).then(
      () => showToast(t('copied')),
      (error) => showErrorToast(t, error),
    );
}
