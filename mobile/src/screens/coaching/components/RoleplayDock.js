import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ComposerField from '../../../components/ComposerField';
import { selectGrantedConsents } from '../../../redux/slices/consentSlice';
import { selectIsOffline } from '../../../redux/slices/workspaceSlice';
import VoiceControls from '../../voice/VoiceControls';

/** The input of a roleplay, a `useRoleplay` result. */
export default function RoleplayDock({ roleplay }) {
  const { t } = useTranslation('coaching');
  const { voice, voiceMode, text, isComplete, isEnding, setText, submitText, startListening, endSession } = roleplay;
  const { mode, permission, recognition } = voice.state;
  const hasConsent = useSelector(selectGrantedConsents).includes('audio');
  const isOffline = useSelector(selectIsOffline);

  if (isComplete) {
    return <Button label={t('roleplay.showResult')} isLoading={isEnding} onPress={endSession} className="mx-4 my-2" />;
  }
  return (
    <>
      {!hasConsent && <Banner icon={MicOff} text={t('roleplay.consentWithdrawn')} className="mx-4 mt-2" />}
      <VoiceControls
        voice={voice}
        mode={mode ?? voiceMode}
        isUnavailable={isOffline || permission === 'denied' || recognition !== 'available'}
        hasText={text !== ''}
        startListening={startListening}
        renderComposer={(props) => (
          <ComposerField
            {...props}
            text={text}
            placeholder={t('roleplay.placeholder')}
            onChangeText={setText}
            onSubmit={submitText}
          />
        )}
      />
    </>
  );
}
