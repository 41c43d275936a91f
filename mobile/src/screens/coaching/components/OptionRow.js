import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

/** A card that acts as a `radio` or a `checkbox`. */
export default function OptionRow({ role, leading, title, text, isChecked, onPress }) {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      aria-label={title}
      accessibilityHint={text}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-card border px-3 py-2.5 active:opacity-70 ${isChecked ? 'border-brand bg-brand/10' : 'border-border bg-surface'}`}
    >
      {leading}
      <View className="flex-1">
        <AppText variant={text ? 'strong' : 'label'}>{title}</AppText>
        {Boolean(text) && (
          <AppText variant="caption" tone="textSecondary">
            {text}
          </AppText>
        )}
      </View>
      <View
        className={`h-6 w-6 items-center justify-center border-2 ${role === 'radio' ? 'rounded-full' : 'rounded-md'} ${isChecked ? 'border-brand bg-brand' : 'border-borderStrong bg-brand/0'}`}
      >
        {isChecked && <Icon icon={Check} tone="onBrand" size={16} />}
      </View>
    </Pressable>
  );
}
