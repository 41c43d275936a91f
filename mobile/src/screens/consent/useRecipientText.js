import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectRecipientHosts } from '../../redux/slices/consentSlice';

/** Returns the sentence that names who receives the data. */
export function useRecipientText() {
  const { t } = useTranslation('consent');
  const [host, ...modelHosts] = useSelector(selectRecipientHosts);
  if (!host) return t('recipient.phone');
  return t(modelHosts.length > 0 ? 'recipient.workspaceAndModels' : 'recipient.workspace', {
    host,
    modelHosts: modelHosts.join(', '),
  });
}
