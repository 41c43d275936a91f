import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import { TONE_BACKGROUNDS } from './toneBackgrounds';

export default function Banner({
  icon,
  text,
  tone = 'warning',
  actionLabel,
  onAction,
  dismissLabel,
  onDismiss,
  className = '',
}) {
  return (
    <View role="alert" className={`gap-2 rounded-2xl p-3 ${TONE_BACKGROUNDS[tone]} ${className}`}>
      <View className="flex-row gap-2.5">
        {icon && <Icon icon={icon} tone={tone} size={18} />}
        <AppText variant="label" className="flex-1">
          {text}
        </AppText>
        {onDismiss && <IconButton icon={X} size={18} label={dismissLabel} onPress={onDismiss} className="-m-3" />}
      </View>
      {onAction && <Button variant="secondary" label={actionLabel} onPress={onAction} />}
    </View>
  );
}
