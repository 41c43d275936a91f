import { DEFAULT_BRAND_COLOR, hexColorSchema } from '@roadlark/protocol';
import { Button, Input } from 'antd';
import { useTranslation } from 'react-i18next';

export default function ColorField({ value, onChange, ...inputProps }) {
  const { t } = useTranslation('branding');
  const changeColor = ({ target }) => onChange(`#${target.value.replace(/[#\s]/g, '').toUpperCase()}`);
  return (
    <div className="flex flex-wrap items-center gap-2">
      <input
        type="color"
        aria-label={t('color.pick')}
        className="h-[38px] w-16 cursor-pointer overflow-hidden rounded-lg border border-slate-300 [&::-moz-color-swatch]:border-0 [&::-webkit-color-swatch-wrapper]:p-0 [&::-webkit-color-swatch]:border-0"
        value={hexColorSchema.safeParse(value).data ?? DEFAULT_BRAND_COLOR}
        onChange={changeColor}
      />
      <Input
        {...inputProps}
        className="!w-28"
        autoComplete="off"
        spellCheck={false}
        value={value}
        onChange={changeColor}
      />
      {value !== DEFAULT_BRAND_COLOR && (
        <Button className="!px-3" onClick={() => onChange(DEFAULT_BRAND_COLOR)}>
          {t('color.reset')}
        </Button>
      )}
    </div>
  );
}
