import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectComposerText } from '../../redux/slices/conversationSlice';
import VoiceControls from './VoiceControls';
import { useAssistantVoice } from './useAssistantVoice';

export default function VoiceDock({ renderComposer }) {
  const { t } = useTranslation('voice');
  const { holdReason, ...input } = useAssistantVoice();
  const hasText = useSelector((state) => selectComposerText(state) !== '');
  return (
    <VoiceControls
      {...input}
      hasText={hasText}
      hint={t(`hold.${input.isUnavailable ? 'unavailable' : (holdReason ?? 'loud')}Hint`)}
      releaseHint={holdReason === 'offline' ? t('hold.offlineHint') : undefined}
      renderComposer={renderComposer}
    />
  );
}
