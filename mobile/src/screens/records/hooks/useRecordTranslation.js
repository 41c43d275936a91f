import { RECORD_LABELS } from '@roadlark/assistant/records';
import { useTranslation } from 'react-i18next';

/** Returns `t` of the records namespace, the interface language and the field labels in that language. */
export function useRecordTranslation() {
  const { t, i18n } = useTranslation('records');
  return { t, lang: i18n.language, labels: RECORD_LABELS[i18n.language] };
}
