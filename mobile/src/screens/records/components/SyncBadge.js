import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import { useSyncState } from '../hooks/useSyncState';
import { SYNC_APPEARANCE } from '../recordAppearance';

export default function SyncBadge({ record }) {
  const { t } = useTranslation('records');
  const syncState = useSyncState(record);
  return <Badge label={t(`status.${syncState}`)} {...SYNC_APPEARANCE[syncState]} className="shrink" />;
}
