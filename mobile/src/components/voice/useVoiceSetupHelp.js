import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../toasts';

/** Returns `{ text, actionLabel?, onAction? }` for each problem that the phone's set-up can cause. */
export default function useVoiceSetupHelp() {
  const { t } = useTranslation('voice');
  const { voice, services, reportError } = useRuntime();
  const { canInstallLanguage, installLanguage } = voice.controller;
  const language = t(`languages.${useSelector(selectSettings).assistantLang}`);
  const system = canInstallLanguage ? 'android' : 'ios';

  function downloadLanguage() {
    showToast(t('setup.downloadStarted'), { type: 'info' });
    installLanguage().catch(() => showToast(t('setup.downloadFailed'), { type: 'error' }));
  }

  const settingsAction = {
    actionLabel: t('common:openSettings'),
    onAction: () => services.linking.openSettings().catch(reportError),
  };
  const downloadAction = { actionLabel: t('setup.download', { language }), onAction: downloadLanguage };
  return {
    permissionDenied: { text: t('setup.permissionDenied'), ...settingsAction },
    languageMissing: {
      text: t(`setup.languageMissing.${system}`, { language }),
      ...(canInstallLanguage ? downloadAction : settingsAction),
    },
    unsupported: { text: t('setup.unsupported') },
    voiceMissing: { text: t(`setup.voiceMissing.${system}`, { language }) },
  };
}
