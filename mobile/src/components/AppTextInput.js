import { TextInput } from 'react-native';
import { useColors } from '../theme/useColors';

export default function AppTextInput({ className = '', ...props }) {
  const { textSecondary, brandText } = useColors();
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={textSecondary}
      cursorColor={brandText}
      className={`min-h-12 font-regular text-[16px] text-textPrimary web:outline-none ${className}`}
      {...props}
    />
  );
}
