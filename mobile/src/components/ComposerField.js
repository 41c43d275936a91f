import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import IconButton from './IconButton';

const MAX_MEASURED_LENGTH = 400;

/** The message pill of a conversation. `leading` is shown inside it and `trailing` beside it. */
export default function ComposerField({ text, placeholder, leading, trailing, onChangeText, onSubmit }) {
  const { t } = useTranslation('assistant');
  return (
    <View className="flex-row items-end gap-2 px-4 pb-1 pt-2">
      <View
        className={`flex-1 flex-row items-end rounded-[28px] border border-border bg-surfaceRaised p-[3px] ${leading ? '' : 'pl-4'}`}
      >
        {leading}
        <View className="max-h-36 min-h-12 flex-1 overflow-hidden">
          {/* The invisible copy sets the height, so the field grows and shrinks with its text on every platform. */}
          <AppText aria-hidden className="px-1 py-3 opacity-0">{`${text.slice(0, MAX_MEASURED_LENGTH)} `}</AppText>
          <AppTextInput
            aria-label={t('message')}
            placeholder={placeholder}
            value={text}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            multiline
            blurOnSubmit
            enterKeyHint="send"
            className="absolute inset-0 px-1 py-3 leading-[23px]"
          />
        </View>
        {text.trim() !== '' && (
          <IconButton icon={ArrowUp} tone="onBrand" label={t('send')} onPress={onSubmit} className="bg-brand" />
        )}
      </View>
      {trailing}
    </View>
  );
}
