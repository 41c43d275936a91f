import { formatDate, formatValue } from '@roadlark/assistant';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import AssistantBubble from '../../../components/AssistantBubble';
import Badge from '../../../components/Badge';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import { formatAnswerAsText } from '../../../domain/answerText';
import { useCopyText } from '../../../hooks/useCopyText';
import CustomerSummaryCard from '../../summary/CustomerSummaryCard';
import { useSendText } from '../hooks/useSendText';
import AnswerTable from './AnswerTable';
import AnswerText from './AnswerText';

function AnswerValue({ attachment: { label, format, value }, formatOptions, isFirst }) {
  return (
    <View className="rounded-2xl bg-surfaceRaised px-4 py-3">
      <AppText variant="caption" tone="textSecondary">
        {label}
      </AppText>
      <AppText
        variant={isFirst ? 'title' : 'heading'}
        tone={value < 0 ? 'danger' : 'textPrimary'}
        maxFontSizeMultiplier={1.1}
      >
        {formatValue(value, format, formatOptions)}
      </AppText>
    </View>
  );
}

/** Choices answer the assistant's latest question, so older ones are hidden. */
function AnswerChoices({ attachment, scenario, isNewest }) {
  const sendText = useSendText();
  if (!isNewest) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {attachment.options.map(({ label, text }) => (
        <Chip key={text} label={label} onPress={() => sendText(text, { scenario })} />
      ))}
    </View>
  );
}

const ATTACHMENT_COMPONENTS = {
  value: AnswerValue,
  table: AnswerTable,
  choices: AnswerChoices,
  customerSummary: CustomerSummaryCard,
};

const preventDateBreaks = (text) => text.replace(/\b(\d{1,2}) (\w+) (\d{4})\b/g, '$1\u00A0$2\u00A0$3');

export default function Answer({ reply, isNewest }) {
  const { t } = useTranslation('assistant');
  const copyText = useCopyText();
  const { text, attachments, interpretation, lang, scenario, ownerKey } = reply;
  const formatOptions = { lang, currency: interpretation?.currency };
  const demoLabel = interpretation && !ownerKey ? t('demoData') : null;
  const newestDate = interpretation?.newestDataDate;
  const footnote = [
    interpretation?.summary,
    newestDate && t('dataUpTo', { lng: lang, date: formatDate(newestDate, { lang }) }),
  ]
    .filter(Boolean)
    .join('\n');
  const copyAnswer = () =>
    copyText([formatAnswerAsText(reply, formatOptions), footnote, demoLabel].filter(Boolean).join('\n\n'));
  return (
    <AssistantBubble
      testID="assistant-message"
      badge={demoLabel && <Badge tone="warning" label={demoLabel} />}
      action={
        <IconButton
          icon={Copy}
          size={16}
          tone="textSecondary"
          label={t('copyAnswer')}
          onPress={copyAnswer}
          className="z-10 -my-3 ml-auto"
        />
      }
    >
      <AnswerText text={text} />
      {attachments.map((attachment, index) => {
        const Attachment = ATTACHMENT_COMPONENTS[attachment.type];
        return (
          <Attachment
            key={index}
            attachment={attachment}
            formatOptions={formatOptions}
            scenario={scenario}
            isNewest={isNewest}
            isFirst={index === 0}
          />
        );
      })}
      {footnote !== '' && (
        <AppText variant="caption" tone="textSecondary">
          {preventDateBreaks(footnote)}
        </AppText>
      )}
    </AssistantBubble>
  );
}
