import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@roadlark/assistant';
import { getCustomTitle } from '@roadlark/assistant/records';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import TaskChips from '../../../components/TaskChips';
import { selectIsDrafting } from '../../../redux/slices/conversationSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import { TYPE_APPEARANCE } from '../recordAppearance';
import DraftContent from './DraftContent';

export default function DraftCard({ draft }) {
  const { record, tasks, hasOpenQuestion } = draft;
  const { t, lang, labels } = useRecordTranslation();
  const navigation = useNavigation();
  const { draft: draftSession, reportError } = useRuntime();
  // A form opened before the reply would be saved without the words that the reply adds.
  const isDrafting = useSelector(selectIsDrafting);

  const editDraft = () => navigation.navigate('RecordForm', { draftId: record.id });
  const saveDraft = () => (record.customer ? draftSession.saveDraft(draft).catch(reportError) : editDraft());

  return (
    <View testID="draft-card" className="gap-3 rounded-card border border-brand/50 bg-surface p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={`${labels[record.type]} · ${t('status.draft')}`} {...TYPE_APPEARANCE[record.type]} />
        <AppText variant="caption" tone="textSecondary">
          {formatDate(record.date, { lang })}
        </AppText>
      </View>
      <View className="gap-0.5">
        <AppText role="heading" variant="heading" tone={record.customer ? 'textPrimary' : 'warning'}>
          {record.customer ?? t('draft.noCustomer')}
        </AppText>
        {getCustomTitle(record) !== '' && (
          <AppText variant="label" tone="textSecondary">
            {record.title}
          </AppText>
        )}
      </View>
      <DraftContent record={record} isCompact={hasOpenQuestion} />
      {!hasOpenQuestion && <TaskChips tasks={tasks} source="report" sourceId={record.id} />}
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          icon={Check}
          label={t('common:save')}
          disabled={isDrafting && !record.customer}
          onPress={saveDraft}
          className="w-full"
        />
        <Button
          variant="secondary"
          label={t('common:edit')}
          disabled={isDrafting}
          onPress={editDraft}
          className="grow"
        />
        <Button
          variant="secondary"
          label={t('draft.discard')}
          onPress={() => draftSession.discardDraft(record.id).catch(reportError)}
          className="grow"
        />
      </View>
    </View>
  );
}
