import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../redux/slices/workspaceSlice';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import useVoiceSetupHelp from './useVoiceSetupHelp';

const ICONS_BY_REASON = {
  permissionDenied: MicOff,
  unsupported: MicOff,
  languageMissing: Languages,
  offline: CloudOff,
  failed: TriangleAlert,
  interrupted: Pause,
  background: Pause,
  silence: Pause,
};

/** Explains why the session of `voice` ended and offers the next step, until the cause is gone. */
export default function VoiceNotice({ voice, onRetry, className = '' }) {
  const { t } = useTranslation('voice');
  const isOffline = useSelector(selectIsOffline);
  const setupHelp = useVoiceSetupHelp();
  const { endReason, permission, recognition } = voice.state;
  const isResolved = endReason === 'permissionDenied' ? permission === 'granted' : recognition === 'available';
  if (!(endReason in ICONS_BY_REASON) || (endReason in setupHelp && isResolved)) return null;

  const reason = endReason === 'offline' && !isOffline ? 'reconnected' : endReason;
  const { text, actionLabel, onAction } = setupHelp[reason] ?? {
    text: t(`ended.${reason}`),
    actionLabel: t(reason === 'failed' ? 'common:retry' : 'resume'),
    onAction: isOffline ? undefined : onRetry,
  };
  return (
    <View role="alert" className={`rounded-card border border-border bg-surface ${className}`}>
      <View className="flex-row items-start pl-3.5">
        <View className="flex-1 flex-row gap-2.5 py-3.5">
          <Icon icon={ICONS_BY_REASON[endReason]} tone={reason === 'silence' ? 'textSecondary' : 'warning'} size={18} />
          <AppText variant="label" className="flex-1">
            {text}
          </AppText>
        </View>
        <IconButton
          icon={X}
          size={18}
          tone="textSecondary"
          label={t('dismiss')}
          onPress={() => voice.clearEndReason()}
        />
      </View>
      {onAction && <Button variant="secondary" label={actionLabel} onPress={() => onAction()} className="mx-3 mb-3" />}
    </View>
  );
}
