import { Pressable, View } from 'react-native';
import AppText from './AppText';

/** `options` is a list of `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange, className = '' }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full border border-border bg-surface ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-12 shrink grow p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-full px-1 ${isSelected ? 'bg-brand' : 'bg-brand/0'}`}
            >
              <AppText
                variant="label"
                tone={isSelected ? 'onBrand' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
