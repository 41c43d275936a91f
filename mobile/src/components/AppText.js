import { Text } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-bold text-[28px] leading-[34px]',
  heading: 'font-semibold text-[18px] leading-[24px]',
  body: 'font-regular text-[16px] leading-[23px]',
  strong: 'font-semibold text-[16px] leading-[22px]',
  label: 'font-medium text-[14px] leading-[19px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  micro: 'font-medium text-[11px] leading-[14px]',
};

const TONE_CLASSES = {
  textPrimary: 'text-textPrimary',
  textSecondary: 'text-textSecondary',
  brandText: 'text-brandText',
  onBrand: 'text-onBrand',
  background: 'text-background',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  info: 'text-info',
  violet: 'text-violet',
};

/** A style for figures in columns. NativeWind has no native equivalent of the class `tabular-nums`. */
export const TABULAR_NUMBERS = { fontVariant: ['tabular-nums'] };

export default function AppText({ variant = 'body', tone = 'textPrimary', className = '', ...props }) {
  return (
    <Text
      android_hyphenationFrequency="normal"
      className={`web:min-w-0 ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
