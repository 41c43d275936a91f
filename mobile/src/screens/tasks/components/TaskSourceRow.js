import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { useRuntime } from '../../../runtime/RuntimeContext';

const SOURCE_ICONS = { report: FileText, conversation: MessageSquare, coaching: GraduationCap };

export default function TaskSourceRow({ task: { source, sourceId, sourceTitle } }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { conversation } = useRuntime();

  function openSource() {
    if (source === 'report') navigation.navigate('RecordDetail', { recordId: sourceId });
    else if (source === 'coaching') navigation.navigate('CoachingResult', { sessionId: sourceId });
    else {
      conversation.openConversation(sourceId);
      navigation.popTo('Tabs', { screen: 'Assistant' });
    }
  }

  return (
    <ListRow icon={SOURCE_ICONS[source]} title={t(`source.${source}`)} subtitle={sourceTitle} onPress={openSource} />
  );
}
