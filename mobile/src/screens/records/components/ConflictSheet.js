import { formatDate } from '@roadlark/assistant';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Sheet from '../../../components/Sheet';
import { acceptWorkspaceVersion, keepPhoneVersion } from '../../../records/recordActions';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import RecordContent from './RecordContent';

function VersionCard({ heading, record, children }) {
  const { lang } = useRecordTranslation();
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <AppText role="heading" variant="label" tone="brandText">
          {heading}
        </AppText>
        <AppText variant="strong">{record.customer}</AppText>
        <AppText
          variant="caption"
          tone="textSecondary"
        >{`${record.title} · ${formatDate(record.date, { lang })}`}</AppText>
      </View>
      <RecordContent record={record} />
      {children}
    </Card>
  );
}

/** Asks which version of a `conflict` or `gone` record stays. `onResolved` receives the id of a kept phone version. */
export default function ConflictSheet({ record, onClose, onResolved }) {
  const { t } = useRecordTranslation();
  const runtime = useRuntime();
  const { refusal } = record;

  function resolveWith(resolveConflict) {
    onClose();
    resolveConflict(runtime, record.id).then(onResolved, runtime.reportError);
  }

  const acceptButton = (
    <Button
      variant={refusal === 'gone' ? 'danger' : 'secondary'}
      label={t(`${refusal}.accept`)}
      onPress={() => resolveWith(acceptWorkspaceVersion)}
    />
  );

  return (
    <Sheet isOpen title={t(`${refusal}.title`)} onClose={onClose}>
      <AppText tone="textSecondary">{t(`sync.${refusal}`)}</AppText>
      <VersionCard heading={t('conflict.phoneVersion')} record={record}>
        <Button label={t(`${refusal}.keep`)} onPress={() => resolveWith(keepPhoneVersion)} />
      </VersionCard>
      {refusal === 'gone' ? (
        acceptButton
      ) : (
        <VersionCard heading={t('conflict.workspaceVersion')} record={record.refusalDetails}>
          {acceptButton}
        </VersionCard>
      )}
    </Sheet>
  );
}
