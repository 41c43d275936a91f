import { formatDate } from '@roadlark/assistant';
import { listFieldLabels } from '@roadlark/assistant/records';
import { listChangedFields } from '@roadlark/protocol';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SegmentedControl from '../../../components/SegmentedControl';
import Sheet from '../../../components/Sheet';
import { acceptWorkspaceVersion, keepPhoneVersion } from '../../../records/recordActions';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import RecordContent from './RecordContent';

function VersionCard({ record }) {
  const { lang } = useRecordTranslation();
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <AppText variant="strong">{record.customer}</AppText>
        <AppText
          variant="label"
          tone="textSecondary"
        >{`${formatDate(record.date, { lang })} · ${record.title}`}</AppText>
      </View>
      <RecordContent record={record} />
    </Card>
  );
}

function VersionComparison({ versions }) {
  const { t, lang } = useRecordTranslation();
  const [shownVersion, setShownVersion] = useState('workspace');
  const fields = listFieldLabels(listChangedFields(versions.phone, versions.workspace), lang).join(', ');
  return (
    <>
      {fields !== '' && (
        <AppText variant="label" tone="warning" className="mt-2">
          {t('conflict.differences', { fields })}
        </AppText>
      )}
      <SegmentedControl
        label={t('conflict.version')}
        options={Object.keys(versions).map((value) => ({ value, label: t(`conflict.${value}`) }))}
        value={shownVersion}
        onChange={setShownVersion}
      />
      <VersionCard record={versions[shownVersion]} />
    </>
  );
}

/** Asks which version of a `conflict` or `gone` record stays. `onResolved` receives the id of a kept phone version. */
export default function ConflictSheet({ record, onClose, onResolved }) {
  const { t } = useRecordTranslation();
  const runtime = useRuntime();
  const { refusal } = record;
  const isGone = refusal === 'gone';

  function resolveWith(resolveConflict) {
    onClose();
    resolveConflict(runtime, record.id).then(onResolved, runtime.reportError);
  }

  return (
    <Sheet isOpen title={t(`${refusal}.title`)} onClose={onClose}>
      <AppText tone="textSecondary">{t(`sync.${refusal}`)}</AppText>
      <Button icon={isGone && Check} label={t(`${refusal}.keep`)} onPress={() => resolveWith(keepPhoneVersion)} />
      <Button
        variant={isGone ? 'danger' : 'secondary'}
        icon={isGone && Trash}
        label={t(`${refusal}.accept`)}
        onPress={() => resolveWith(acceptWorkspaceVersion)}
      />
      {isGone ? (
        <VersionCard record={record} />
      ) : (
        <VersionComparison versions={{ phone: record, workspace: record.refusalDetails }} />
      )}
    </Sheet>
  );
}
