import { View } from 'react-native';
import AppText from './AppText';
import IconTile from './IconTile';

/** `children` are the buttons that say what to do next. */
export default function EmptyState({ icon, tone, title, text, className = '', children }) {
  return (
    <View className={`grow items-center justify-center gap-3 px-4 py-4 ${className}`}>
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText role="heading" variant="heading" className="mt-1 text-center">
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText tone="textSecondary" className="text-center">
          {text}
        </AppText>
      )}
      {children && <View className="mt-2 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
