import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Skeleton from '../../components/Skeleton';
import { groupContacts } from '../../domain/contactRules';
import { useListContactsQuery } from '../../redux/endpoints/contactEndpoints';
import { useRuntime } from '../../runtime/RuntimeContext';
import ContactRow from './components/ContactRow';

const PAGE_SIZE = 40;

const renderContact = ({ item }) => <ContactRow contact={item} />;
const renderLetter = ({ section }) => (
  <AppText role="heading" variant="label" tone="textSecondary" className="bg-background px-5 pb-1 pt-2">
    {section.title}
  </AppText>
);

export default function ContactListScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const runtime = useRuntime();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: contacts, error, refetch } = useListContactsQuery({ search, limit });
  const sections = useMemo(() => groupContacts(contacts ?? []), [contacts]);
  const hasContacts = useListContactsQuery({ limit: 1 }).data?.length > 0;
  const openForm = () => navigation.navigate('ContactForm');
  const exportAllContacts = async () =>
    runtime.contacts.exportContacts(await runtime.contacts.listContacts(), t('title'));
  const scanButton = (
    <Button icon={ScanLine} label={t('scanner.title')} onPress={() => navigation.navigate('CardScanner')} />
  );

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!contacts) return <Skeleton className="px-4" />;
    if (hasContacts) return <EmptyState icon={Search} title={t('list.noMatch')} text={t('list.noMatchText')} />;
    return (
      <EmptyState icon={Users} title={t('list.empty')} text={t('list.emptyText')} className="mx-4">
        {scanButton}
        <Button variant="tonal" label={t('scanner.manual')} onPress={openForm} />
      </EmptyState>
    );
  }

  const actions = hasContacts && (
    <>
      <IconButton
        icon={Share}
        size={20}
        label={t('list.export')}
        onPress={() => exportAllContacts().catch(runtime.reportError)}
      />
      <IconButton icon={Plus} tone="brandText" size={26} label={t('form.newTitle')} onPress={openForm} />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions} footer={hasContacts && scanButton} isScrollable={false}>
      {hasContacts && (
        <SearchField label={t('list.search')} value={search} onChangeText={setSearch} className="mx-4 mb-2" />
      )}
      <SectionList
        sections={sections}
        renderItem={renderContact}
        renderSectionHeader={renderLetter}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => contacts?.length === limit && setLimit(limit + PAGE_SIZE)}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      />
    </Screen>
  );
}
