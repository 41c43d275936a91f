import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { stripMarkdown } from '@roadlark/assistant';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import AssistantBubble from '../../../components/AssistantBubble';
import Banner from '../../../components/Banner';
import { SkeletonLines } from '../../../components/Skeleton';
import { showErrorToast } from '../../../components/toasts';
import { translateError } from '../../../i18n/translateError';
import { selectActiveTurn } from '../../../redux/slices/conversationSlice';
import { selectIsOffline, selectOwnerKey } from '../../../redux/slices/workspaceSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** What stands under a message that has no reply: the failure, the offline notice, streamed text or a shimmer. */
export default function PendingReply({ message }) {
  const { t } = useTranslation('assistant');
  const { conversation } = useRuntime();
  const activeTurn = useSelector(selectActiveTurn);
  const isOffline = useSelector(selectIsOffline);
  const ownerKey = useSelector(selectOwnerKey);
  const streamedText = activeTurn?.messageId === message.id && activeTurn.streamedText;

  if (message.status === 'failed') {
    const canRetry = message.scenario !== 'question' || message.ownerKey === ownerKey;
    const retryMessage = () => conversation.retryMessage(message).catch((error) => showErrorToast(t, error));
    return (
      <Banner
        tone={message.errorCode === 'CANCELLED' ? 'textSecondary' : 'danger'}
        icon={CircleAlert}
        text={translateError(t, { code: message.errorCode })}
        actionLabel={t('common:retry')}
        onAction={canRetry ? retryMessage : undefined}
      />
    );
  }
  // A message without text is a recording that waits for its transcript.
  const needsServer = message.scenario === 'question' || !message.text;
  if (isOffline && needsServer && !streamedText) {
    return <Banner tone="textSecondary" icon={Clock} text={t('queued')} />;
  }
  return (
    <AssistantBubble>
      {streamedText ? <AppText>{stripMarkdown(streamedText)}</AppText> : <SkeletonLines />}
    </AssistantBubble>
  );
}
