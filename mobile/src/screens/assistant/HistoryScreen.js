import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useConfirm } from '../../components/ConfirmProvider';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { readCurrentTime } from '../../domain/localCalendar';
import { useListConversationsQuery } from '../../redux/endpoints/conversationEndpoints';
import { useRuntime } from '../../runtime/RuntimeContext';
import { formatInstant } from '../../tasks/dueLabels';

const PAGE_SIZE = 30;

export default function HistoryScreen({ navigation }) {
  const { t, i18n } = useTranslation('assistant');
  const { conversation, services, reportError } = useRuntime();
  const confirm = useConfirm();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: conversations = [], isLoading, error, refetch } = useListConversationsQuery({ limit });

  function openConversation(sessionId) {
    conversation.openConversation(sessionId);
    navigation.goBack();
  }

  async function confirmDeletion(sessionId) {
    const question = {
      title: t('history.deleteTitle'),
      text: t('history.deleteText'),
      confirmLabel: t('common:delete'),
    };
    if (await confirm({ ...question, isDestructive: true }))
      conversation.deleteConversation(sessionId).catch(reportError);
  }

  function renderItem({ item }) {
    const { id, updatedAt } = item;
    const title = item.title || t('recording');
    return (
      <View className="flex-row items-center rounded-card border border-border bg-surface pr-1">
        <View className="flex-1">
          <ListRow
            title={title}
            subtitle={formatInstant(updatedAt, readCurrentTime(services.clock), { t, lang: i18n.language })}
            trailing={null}
            onPress={() => openConversation(id)}
          />
        </View>
        <IconButton
          icon={Trash}
          size={18}
          tone="textSecondary"
          label={`${t('common:delete')}: ${title}`}
          onPress={() => confirmDeletion(id)}
        />
      </View>
    );
  }

  function renderEmptyList() {
    if (isLoading) return <Skeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <EmptyState icon={MessagesSquare} title={t('history.emptyTitle')} text={t('history.emptyText')} />;
  }

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <FlatList
        data={conversations}
        renderItem={renderItem}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => conversations.length === limit && setLimit(limit + PAGE_SIZE)}
        contentContainerClassName="grow gap-3 px-4 pb-6"
      />
    </Screen>
  );
}
