import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../AppText';
import VoiceOrb from './VoiceOrb';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
/** A finger that drifts off the button in a moving car must not end the recording. */
const PRESS_RETENTION_OFFSET = 400;

/** A screen reader cannot hold a button, so its activation starts the recording and the next one ends it. */
export default function HoldToTalkButton({
  voice,
  onPressIn,
  hint,
  releaseHint,
  isUnavailable = voice.state.permission === 'denied',
}) {
  const { t } = useTranslation('voice');
  const { status } = voice.state;
  const isHeld = status === 'starting' || status === 'listening';
  const toggleRecording = () => (isHeld ? voice.release() : onPressIn());
  const restingHint = status === 'idle' ? (hint ?? t('hold.loudHint')) : t('hold.againHint');
  return (
    <Pressable
      role="button"
      aria-label={t('hold.label')}
      accessibilityHint={t(isHeld ? 'hold.screenReaderEnd' : 'hold.screenReaderStart')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => onPressIn()}
      onPressOut={() => voice.release()}
      className={`min-h-24 w-full select-none flex-row items-center gap-1 rounded-[48px] border py-0.5 pl-0.5 pr-6 ${isHeld ? 'border-brand bg-brand/15' : 'border-border bg-surfaceRaised'}`}
    >
      <VoiceOrb status={status} size={58} isUnavailable={isUnavailable} />
      <View className="flex-1 gap-0.5 py-2">
        <AppText variant="heading" tone={status === 'idle' ? 'textPrimary' : 'brandText'}>
          {t(status === 'idle' ? 'hold.label' : `status.${status}`)}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {isHeld ? (releaseHint ?? t('hold.releaseHint')) : restingHint}
        </AppText>
      </View>
    </Pressable>
  );
}
