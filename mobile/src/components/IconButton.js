import { Pressable } from 'react-native';
import Icon from './Icon';

export default function IconButton({
  label,
  icon,
  tone = 'textPrimary',
  size = 22,
  disabled,
  className = '',
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={size} />
    </Pressable>
  );
}
