import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import VoiceSettingsSection from '../voice/VoiceSettingsSection';
import AppSettingsSection from './components/AppSettingsSection';
import ConsentSection from './components/ConsentSection';
import GoalSettingsSection from './components/GoalSettingsSection';
import LanguageSection from './components/LanguageSection';
import WorkspaceSection from './components/WorkspaceSection';

export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen isTab title={t('title')}>
      <WorkspaceSection />
      <LanguageSection />
      <VoiceSettingsSection />
      <GoalSettingsSection />
      <ConsentSection />
      <AppSettingsSection />
    </Screen>
  );
}
