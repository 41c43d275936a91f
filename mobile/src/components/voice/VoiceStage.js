import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../AppText';
import LiveTranscript from './LiveTranscript';
import VoiceOrb from './VoiceOrb';

/** The listening view of `voice`, a `useVoiceSession` result. `leading` and `trailing` flank the microphone. */
export default function VoiceStage({ voice, leading, trailing }) {
  const { t } = useTranslation('voice');
  const { status, isHalfDuplex } = voice.state;
  return (
    <View className="w-full items-center">
      <View className="w-full flex-row items-center justify-evenly">
        {leading}
        <VoiceOrb status={status} onPress={() => voice.interrupt()} />
        {trailing}
      </View>
      <AppText testID="voice-status" variant="heading" tone="brandText" className="pb-1 text-center">
        {t(`status.${isHalfDuplex && status === 'speaking' ? 'speakingHalfDuplex' : status}`)}
      </AppText>
      <LiveTranscript state={voice.state} />
    </View>
  );
}
