import { Pressable, View } from 'react-native';

const CARD_CLASSES = 'rounded-card border border-border bg-surface p-4';

export default function Card({ onPress, className = '', ...props }) {
  if (!onPress) return <View className={`${CARD_CLASSES} ${className}`} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD_CLASSES} active:opacity-70 ${className}`}
      {...props}
    />
  );
}
