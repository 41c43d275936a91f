import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import { selectComposerText, selectScenario, setComposerText } from '../../../redux/slices/conversationSlice';
import { useSendText } from '../hooks/useSendText';

const ICONS_BY_SCENARIO = { question: ChartColumn, report: FileText, offer: Tag };

/** An example question is sent at once. An example dictation goes into the empty composer, to be adapted first. */
export default function Welcome() {
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const scenario = useSelector(selectScenario);
  const hasComposerText = useSelector((state) => selectComposerText(state) !== '');
  const sendText = useSendText();
  const isQuestion = scenario === 'question';
  const examples = isQuestion || !hasComposerText ? t(`${scenario}.examples`, { returnObjects: true }) : [];
  return (
    <EmptyState icon={ICONS_BY_SCENARIO[scenario]} title={t(`${scenario}.title`)} text={t(`${scenario}.text`)}>
      <View className="flex-row flex-wrap justify-center gap-2">
        {examples.map((example) => (
          <Chip
            key={example}
            label={example}
            onPress={() => (isQuestion ? sendText(example) : dispatch(setComposerText(example)))}
          />
        ))}
      </View>
    </EmptyState>
  );
}
