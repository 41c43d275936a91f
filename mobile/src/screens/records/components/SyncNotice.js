import { useNavigation } from '@react-navigation/native';
import { listFieldLabels } from '@roadlark/assistant/records';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { uploadLocalRecords } from '../../../records/recordActions';
import { selectWorkspace } from '../../../redux/slices/workspaceSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import { useSyncState } from '../hooks/useSyncState';
import { SYNC_APPEARANCE } from '../recordAppearance';
import ConflictSheet from './ConflictSheet';

function describeRejection({ code, fields }, { t, lang }) {
  const fieldNames = listFieldLabels(fields, lang);
  const reason =
    fieldNames.length > 0
      ? t('rejection.fields', { fields: fieldNames.join(', ') })
      : t([`rejection.${code}`, 'rejection.other'], { code });
  return `${t('sync.rejected')} ${reason}`;
}

/** Says why `record` is not in the workspace, and offers the next step. */
export default function SyncNotice({ record }) {
  const { t, lang } = useRecordTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const workspace = useSelector(selectWorkspace);
  const syncState = useSyncState(record);
  const [isReviewing, setIsReviewing] = useState(false);

  const reviewAction = { actionLabel: t('sync.review'), onAction: () => setIsReviewing(true) };
  const action = {
    local: workspace && {
      actionLabel: t('upload.action'),
      onAction: () => uploadLocalRecords(runtime, record.id).catch(runtime.reportError),
    },
    disconnected: { actionLabel: t('common:connectCompany'), onAction: () => navigation.navigate('Connect') },
    waiting: { actionLabel: t('sync.sendNow'), onAction: runtime.recordSync.retryNow },
    rejected: { actionLabel: t('common:retry'), onAction: runtime.recordSync.retryNow },
    conflict: reviewAction,
    gone: reviewAction,
  }[syncState];
  if (!action) return null;

  const text =
    syncState === 'rejected' ? describeRejection(record.refusalDetails, { t, lang }) : t(`sync.${syncState}`);
  return (
    <>
      <Banner {...SYNC_APPEARANCE[syncState]} text={text} {...action} />
      {isReviewing && action === reviewAction && (
        <ConflictSheet
          record={record}
          onClose={() => setIsReviewing(false)}
          onResolved={(recordId) => recordId && navigation.setParams({ recordId })}
        />
      )}
    </>
  );
}
