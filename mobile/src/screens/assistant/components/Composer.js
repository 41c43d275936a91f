import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ComposerField from '../../../components/ComposerField';
import { selectComposerText, selectScenario, setComposerText } from '../../../redux/slices/conversationSlice';
import { useSendText } from '../hooks/useSendText';

export default function Composer(props) {
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const text = useSelector(selectComposerText);
  const scenario = useSelector(selectScenario);
  const sendText = useSendText();
  return (
    <ComposerField
      text={text}
      placeholder={t(`${scenario}.placeholder`)}
      onChangeText={(value) => dispatch(setComposerText(value))}
      onSubmit={() => sendText(text, { onStored: () => dispatch(setComposerText('')) })}
      {...props}
    />
  );
}
