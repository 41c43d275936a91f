import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ComposerField from '../../../components/ComposerField';
import IconButton from '../../../components/IconButton';
import HoldToTalkButton from '../../../components/voice/HoldToTalkButton';
import LiveTranscript from '../../../components/voice/LiveTranscript';
import VoiceNotice from '../../../components/voice/VoiceNotice';
import VoiceStage from '../../../components/voice/VoiceStage';
import { selectGrantedConsents } from '../../../redux/slices/consentSlice';
import { selectIsOffline } from '../../../redux/slices/workspaceSlice';
import LoudModeToggle from '../../voice/LoudModeToggle';
import MicrophoneButton from '../../voice/MicrophoneButton';

const PANEL_CLASSES = 'mx-4 mb-1 mt-2 rounded-[28px] border border-border bg-surface px-4 py-2';

/** The input of a roleplay, a `useRoleplay` result: the listening view, or the text field with the microphone. */
export default function RoleplayDock({ roleplay }) {
  const { t } = useTranslation('coaching');
  const { voice, loudMode, startListening } = roleplay;
  const { status, mode, permission } = voice.state;
  const hasConsent = useSelector(selectGrantedConsents).includes('audio');
  const isUnavailable = useSelector(selectIsOffline) || permission === 'denied';

  if (roleplay.isComplete) {
    return (
      <Button
        label={t('roleplay.showResult')}
        isLoading={roleplay.isEnding}
        onPress={roleplay.endSession}
        className="mx-4 my-2"
      />
    );
  }
  if (mode === 'handsFree') {
    const keyboardButton = (
      <IconButton
        icon={Keyboard}
        label={t('roleplay.switchToText')}
        onPress={() => voice.stop()}
        className="border border-border bg-surfaceRaised"
      />
    );
    return (
      <View className={PANEL_CLASSES}>
        <VoiceStage voice={voice} leading={keyboardButton} trailing={<View className="w-12" />} />
      </View>
    );
  }
  return (
    <View>
      {!hasConsent && <Banner icon={MicOff} text={t('roleplay.consentWithdrawn')} className="mx-4 mt-2" />}
      <VoiceNotice voice={voice} onRetry={loudMode ? undefined : startListening} className="mx-4 mt-2" />
      {status === 'idle' ? (
        <ComposerField
          text={roleplay.text}
          placeholder={t('roleplay.placeholder')}
          leading={<LoudModeToggle />}
          trailing={!loudMode && <MicrophoneButton isUnavailable={isUnavailable} onPress={startListening} />}
          onChangeText={roleplay.setText}
          onSubmit={roleplay.submitText}
        />
      ) : (
        <View className={PANEL_CLASSES}>
          <LiveTranscript state={voice.state} />
        </View>
      )}
      {loudMode && (
        <View className="px-4 py-1">
          <HoldToTalkButton voice={voice} isUnavailable={isUnavailable} onPressIn={startListening} />
        </View>
      )}
    </View>
  );
}
