import { View } from 'react-native';
import ListRow from './ListRow';

/** The whole row is the switch, which gives a driver a large target. */
export default function SwitchRow({ value, onValueChange, ...props }) {
  const indicator = (
    <View
      className={`h-7 w-12 justify-center rounded-full border-2 ${value ? 'items-end border-brand bg-brand px-0.5' : 'items-start border-borderStrong bg-brand/0 px-1'}`}
    >
      <View className={`rounded-full ${value ? 'h-5 w-5 bg-onBrand' : 'h-4 w-4 bg-textSecondary'}`} />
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
