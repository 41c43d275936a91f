import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { selectScenario, selectSessionId, setScenario } from '../../redux/slices/conversationSlice';
import VoiceDock from '../voice/VoiceDock';
import AssistantHeader from './components/AssistantHeader';
import Composer from './components/Composer';
import ConnectionBanner from './components/ConnectionBanner';
import TurnList from './components/TurnList';

const SCENARIOS = ['question', 'report', 'offer'];
const renderComposer = (props) => <Composer {...props} />;

export default function AssistantScreen() {
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const scenario = useSelector(selectScenario);
  const sessionId = useSelector(selectSessionId);
  return (
    <Screen isTab isScrollable={false}>
      <AssistantHeader />
      <View className="gap-2 px-4 pb-2">
        <SegmentedControl
          label={t('scenario')}
          options={SCENARIOS.map((value) => ({ value, label: t(`${value}.label`) }))}
          value={scenario}
          onChange={(value) => dispatch(setScenario(value))}
        />
        <ConnectionBanner />
      </View>
      <TurnList key={sessionId} sessionId={sessionId} />
      <VoiceDock renderComposer={renderComposer} />
    </Screen>
  );
}
