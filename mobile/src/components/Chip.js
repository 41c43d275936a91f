import { Pressable } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** A button, or a radio button when `isSelected` is given. With `isGridCell`, two chips share a row equally. */
export default function Chip({ label, icon, isSelected, isGridCell = false, className = '', ...props }) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      className={`min-h-12 max-w-full flex-row items-center gap-2 rounded-3xl border py-2 active:opacity-70 ${isGridCell ? 'grow basis-[40%] justify-center px-2' : 'px-4'} ${isSelected ? 'border-brand bg-brand' : 'border-borderStrong/50 bg-surfaceRaised'} ${className}`}
      {...props}
    >
      {icon && <Icon icon={icon} tone={isSelected ? 'onBrand' : 'brandText'} size={16} />}
      <AppText variant="label" tone={isSelected ? 'onBrand' : 'textPrimary'} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
