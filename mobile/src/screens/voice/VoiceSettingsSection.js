import CloudOff from 'lucide-react-native/icons/cloud-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MicOff from 'lucide-react-native/icons/mic-off';
import Speech from 'lucide-react-native/icons/speech';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import useVoiceSetupHelp from '../../components/voice/useVoiceSetupHelp';
import { selectSettings, updateSettings } from '../../redux/slices/settingsSlice';
import { selectHasTranscriptionServer } from '../../voice/assistantVoice';
import useVoiceSession from '../../voice/useVoiceSession';

function ProblemRow({ icon, title, help }) {
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={help.text}
      accessibilityHint={help.actionLabel}
      onPress={help.onAction}
    />
  );
}

export default function VoiceSettingsSection() {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const { loudMode, isOfflineDictationEnabled } = useSelector(selectSettings);
  const { permission, recognition, hasVoice } = useVoiceSession().state;
  const usesServer = useSelector(selectHasTranscriptionServer) && recognition !== 'available';
  const setupHelp = useVoiceSetupHelp();
  return (
    <Section title={t('settings.title')} footnote={t(usesServer ? 'settings.serverNote' : 'settings.onDeviceNote')}>
      <SwitchRow
        icon={Megaphone}
        title={t('settings.loudMode')}
        subtitle={t('settings.loudModeHint')}
        value={loudMode}
        onValueChange={(value) => dispatch(updateSettings({ loudMode: value }))}
      />
      <SwitchRow
        icon={CloudOff}
        title={t('settings.offlineDictation')}
        subtitle={t('settings.offlineDictationHint')}
        value={isOfflineDictationEnabled}
        onValueChange={(value) => dispatch(updateSettings({ isOfflineDictationEnabled: value }))}
      />
      {permission === 'denied' && (
        <ProblemRow icon={MicOff} title={t('settings.microphone')} help={setupHelp.permissionDenied} />
      )}
      {recognition !== 'available' && (
        <ProblemRow icon={Speech} title={t('settings.recognition')} help={setupHelp[recognition]} />
      )}
      {!hasVoice && <ProblemRow icon={VolumeX} title={t('settings.spokenAnswers')} help={setupHelp.voiceMissing} />}
    </Section>
  );
}
