import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import AppTextInput from '../../../components/AppTextInput';
import IconButton from '../../../components/IconButton';
import { selectComposerText, selectScenario, setComposerText } from '../../../redux/slices/conversationSlice';
import { useSendText } from '../hooks/useSendText';

const MAX_MEASURED_LENGTH = 400;

/** `leading` is shown inside the pill and `trailing` beside it. */
export default function Composer({ leading, trailing }) {
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const text = useSelector(selectComposerText);
  const placeholder = t(`${useSelector(selectScenario)}.placeholder`);
  const sendText = useSendText();
  const submitText = () => sendText(text, { onStored: () => dispatch(setComposerText('')) });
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
            onChangeText={(value) => dispatch(setComposerText(value))}
            onSubmitEditing={submitText}
            multiline
            blurOnSubmit
            enterKeyHint="send"
            className="absolute inset-0 px-1 py-3 leading-[23px]"
          />
        </View>
        {text.trim() !== '' && (
          <IconButton icon={ArrowUp} tone="onBrand" label={t('send')} onPress={submitText} className="bg-brand" />
        )}
      </View>
      {trailing}
    </View>
  );
}
