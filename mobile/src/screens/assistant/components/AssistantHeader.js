import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import BrandLogo from '../../../components/BrandLogo';
import IconButton from '../../../components/IconButton';
import { useRuntime } from '../../../runtime/RuntimeContext';

const DOT_CLASSES = { demo: 'bg-warning', online: 'bg-success', connecting: 'bg-textSecondary', offline: 'bg-danger' };

export default function AssistantHeader() {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { conversation } = useRuntime();
  const { profile, connectionStatus } = useSelector((state) => state.workspace);
  const status = profile ? connectionStatus : 'demo';
  return (
    <View className="min-h-16 flex-row items-center pl-4 pr-2">
      <BrandLogo />
      <View className="flex-1 pl-3">
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {profile?.name ?? 'Roadlark'}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full ${DOT_CLASSES[status]}`} />
          <AppText testID="connection-status" variant="caption" tone="textSecondary">
            {t(`status.${status}`)}
          </AppText>
        </View>
      </View>
      <IconButton icon={MessagesSquare} label={t('history.title')} onPress={() => navigation.navigate('History')} />
      <IconButton icon={SquarePen} label={t('newConversation')} onPress={() => conversation.openConversation()} />
    </View>
  );
}
