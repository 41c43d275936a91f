import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  primary: { classes: 'bg-brand', tone: 'onBrand' },
  secondary: { classes: 'border border-borderStrong/50 bg-surfaceRaised', tone: 'textPrimary' },
  danger: { classes: 'border border-danger/40 bg-danger/10', tone: 'danger' },
  tonal: { classes: 'bg-brand/15', tone: 'brandText' },
};
// A dimmed light accent would still look like an enabled button.
const DISABLED_VARIANT = { classes: 'bg-border opacity-60', tone: 'textSecondary' };

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  className = '',
  ...props
}) {
  const colors = useColors();
  const { classes, tone } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || isLoading}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-3xl px-4 py-2 active:opacity-70 ${classes} ${className}`}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <AppText variant="strong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
