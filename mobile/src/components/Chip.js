import { Pressable } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** A button, or a radio button when `isSelected` is given. */
export default function Chip({ label, icon, isSelected, className = '', ...props }) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      className={`min-h-12 max-w-full flex-row items-center gap-2 rounded-3xl border px-4 py-2 active:opacity-70 ${isSelected ? 'border-brand bg-brand/15' : 'border-borderStrong/50 bg-surfaceRaised'} ${className}`}
      {...props}
    >
      {icon && <Icon icon={icon} tone="brandText" size={16} />}
      <AppText variant="label" tone={isSelected ? 'brandText' : 'textPrimary'} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
