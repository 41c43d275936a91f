import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomBar from '../../components/BottomBar';
import IconButton from '../../components/IconButton';
import HoldToTalkButton from '../../components/voice/HoldToTalkButton';
import LiveTranscript from '../../components/voice/LiveTranscript';
import VoiceNotice from '../../components/voice/VoiceNotice';
import VoiceStage from '../../components/voice/VoiceStage';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import LoudModeToggle from './LoudModeToggle';
import MicrophoneButton from './MicrophoneButton';

const PANEL_CLASSES = 'mx-4 mb-1 mt-2 rounded-[28px] border bg-surface px-4';
const SIDE_BUTTON_CLASSES = 'border border-border bg-surfaceRaised';

function HandsFreePanel({ voice }) {
  const { t } = useTranslation('voice');
  const endButton = (
    <IconButton icon={X} label={t('end')} onPress={() => voice.stop()} className={SIDE_BUTTON_CLASSES} />
  );
  const sendButton = (
    <IconButton
      icon={ArrowUp}
      label={t('sendNow')}
      disabled={!voice.state.transcript}
      onPress={() => voice.interrupt()}
      className={SIDE_BUTTON_CLASSES}
    />
  );
  return (
    <BottomBar>
      <View className={`${PANEL_CLASSES} border-brand/40 pb-2.5 pt-1.5`}>
        <VoiceStage voice={voice} leading={endButton} trailing={sendButton} />
      </View>
    </BottomBar>
  );
}

/**
 * The voice input of a conversation around its text field. The hold button comes last, so that it stays in place
 * while the rest changes. The loud-mode toggle gives up its space while the field `hasText`.
 */
export default function VoiceControls({
  voice,
  mode,
  isUnavailable,
  hasText,
  hint,
  releaseHint,
  startListening,
  renderComposer,
}) {
  const isActive = voice.state.status !== 'idle';
  const isHandsFree = mode === 'handsFree';
  // Above an open keyboard a small phone has room for the text field only.
  const isTyping = useKeyboardHeight() > 0 && !isActive;
  const canDictateOffline = voice.state.endReason === 'offline' && !isHandsFree && !isUnavailable;
  if (isActive && isHandsFree) return <HandsFreePanel voice={voice} />;
  return (
    <BottomBar>
      {!isTyping && !canDictateOffline && (
        <VoiceNotice voice={voice} onRetry={isHandsFree ? startListening : undefined} className="mx-4 mt-2" />
      )}
      {isActive ? (
        <View className={`${PANEL_CLASSES} border-border py-2`}>
          <LiveTranscript state={voice.state} isCentered />
        </View>
      ) : (
        renderComposer({
          leading: !hasText && <LoudModeToggle />,
          trailing: isHandsFree && <MicrophoneButton isUnavailable={isUnavailable} onPress={startListening} />,
        })
      )}
      {!isHandsFree && !isTyping && (
        <View className="px-4 py-1">
          <HoldToTalkButton
            voice={voice}
            isUnavailable={isUnavailable}
            hint={hint}
            releaseHint={releaseHint}
            onPressIn={startListening}
          />
        </View>
      )}
    </BottomBar>
  );
}
