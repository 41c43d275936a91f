import { View } from 'react-native';
import ListRow from './ListRow';

/** The whole row is the switch, which gives a driver a large target. */
export default function SwitchRow({ value, onValueChange, ...props }) {
  const indicator = (
    <View
      className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-brand' : 'items-start bg-borderStrong'}`}
    >
      <View className={`h-5 w-5 rounded-full ${value ? 'bg-onBrand' : 'bg-textPrimary'}`} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={indicator}
      {...props}
    />
  );
}
