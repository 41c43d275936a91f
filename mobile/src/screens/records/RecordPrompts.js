import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { uploadLocalRecords } from '../../records/recordActions';
import { closeUploadQuestion } from '../../records/syncSummary';
import { useGetRecordQuery, useGetSyncSummaryQuery } from '../../redux/endpoints/recordEndpoints';
import { selectWorkspace } from '../../redux/slices/workspaceSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import ConflictSheet from './components/ConflictSheet';

const needsDecision = ({ refusal }) => refusal === 'conflict' || refusal === 'gone';
const getEntryKey = ({ recordId, revision }) => `${recordId}:${revision}`;

function UploadQuestion({ count, workspaceName }) {
  const { t } = useTranslation('records');
  const runtime = useRuntime();
  const closeQuestion = () => closeUploadQuestion(runtime).catch(runtime.reportError);
  return (
    <Sheet isOpen title={t('upload.title', { count })} onClose={closeQuestion}>
      <AppText tone="textSecondary" className="mb-2">
        {t('upload.text', { count, name: workspaceName })}
      </AppText>
      <Button label={t('upload.action')} onPress={() => uploadLocalRecords(runtime).catch(runtime.reportError)} />
      <Button variant="secondary" label={t('upload.decline')} onPress={closeQuestion} />
    </Sheet>
  );
}

/** Puts each conflict to the user once per app start. A dismissed one stays marked in the list and on its record. */
function ConflictQuestion({ entries }) {
  const navigationRef = useContext(NavigationContainerRefContext);
  const [shownKeys, setShownKeys] = useState([]);
  const entry = entries.find((candidate) => needsDecision(candidate) && !shownKeys.includes(getEntryKey(candidate)));
  const { currentData: record } = useGetRecordQuery(entry?.recordId, { skip: !entry });
  if (!entry || !record || !needsDecision(record)) return null;

  // A deleted record is filed again under a new id, which an open detail screen has to follow.
  function followRecord(recordId) {
    if (recordId && navigationRef.getCurrentRoute()?.params?.recordId === record.id)
      navigationRef.setParams({ recordId });
  }

  return (
    <ConflictSheet
      key={record.id}
      record={record}
      onClose={() => setShownKeys([...shownKeys, getEntryKey(entry)])}
      onResolved={followRecord}
    />
  );
}

export default function RecordPrompts() {
  const workspace = useSelector(selectWorkspace);
  const { data: summary } = useGetSyncSummaryQuery();
  if (!workspace || !summary) return null;
  if (summary.isUploadQuestionOpen) return <UploadQuestion count={summary.localCount} workspaceName={workspace.name} />;
  return <ConflictQuestion entries={summary.refusedEntries} />;
}
