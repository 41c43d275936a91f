import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

/** `trailing` replaces the chevron of a pressable row. */
export default function ListRow({ icon, title, subtitle, value, tone, trailing, onPress, ...props }) {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'brandText'} />}
      <View className="flex-1 gap-0.5">
        <AppText tone={tone}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value != null && (
        <AppText tone="textSecondary" className="max-w-[50%] text-right">
          {value}
        </AppText>
      )}
      {trailing === undefined ? onPress && <Icon icon={ChevronRight} size={18} /> : trailing}
    </>
  );
  if (!onPress)
    return (
      <View className={ROW_CLASSES} {...props}>
        {content}
      </View>
    );
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-60`} {...props}>
      {content}
    </Pressable>
  );
}
