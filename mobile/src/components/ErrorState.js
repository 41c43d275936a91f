import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} tone="warning" title={t('errorTitle')} text={translateError(t, error)}>
      <Button variant="secondary" label={t('retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
