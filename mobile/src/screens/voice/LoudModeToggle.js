import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../components/IconButton';
import { selectSettings, updateSettings } from '../../redux/slices/settingsSlice';

export default function LoudModeToggle() {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const { loudMode } = useSelector(selectSettings);
  return (
    <IconButton
      role="switch"
      aria-checked={loudMode}
      label={t('settings.loudMode')}
      accessibilityHint={t('settings.loudModeHint')}
      icon={Megaphone}
      size={20}
      tone={loudMode ? 'brandText' : 'textSecondary'}
      onPress={() => dispatch(updateSettings({ loudMode: !loudMode }))}
      className={loudMode ? 'mr-1.5 bg-brand/20' : 'bg-brand/0'}
    />
  );
}
