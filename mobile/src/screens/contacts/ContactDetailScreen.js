import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useConfirm } from '../../components/ConfirmProvider';
import CustomerLink from '../../components/CustomerLink';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { selectNameVariant } from '../../components/nameVariant';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import { showToast } from '../../components/toasts';
import { useGetContactQuery } from '../../redux/endpoints/contactEndpoints';
import { useRuntime } from '../../runtime/RuntimeContext';
import CustomerActions from '../summary/components/CustomerActions';
import CustomerItems from '../summary/components/CustomerItems';
import ContactAvatar from './components/ContactAvatar';
import ContactChannels from './components/ContactChannels';
import ShareSwitch from './components/ShareSwitch';

function ContactHeader({ contact: { name, role, company } }) {
  return (
    <View className="items-center gap-1 pb-2">
      <ContactAvatar name={name} isLarge />
      <AppText role="heading" variant={selectNameVariant(name)} className="mt-2 max-w-full text-center">
        {name}
      </AppText>
      {role && (
        <AppText tone="textSecondary" className="max-w-full text-center">
          {role}
        </AppText>
      )}
      {company && (
        <CustomerLink customer={company} variant="strong" className="max-w-full" style={{ textAlign: 'center' }} />
      )}
    </View>
  );
}

export default function ContactDetailScreen({
  navigation,
  route: {
    params: { contactId },
  },
}) {
  const { t } = useTranslation('contacts');
  const { contacts, consent, reportError } = useRuntime();
  const confirm = useConfirm();
  const { data: contact, error, isLoading, refetch } = useGetContactQuery(contactId);

  async function deleteContact() {
    const title = t('detail.deleteTitle', { name: contact.name });
    if (
      !(await confirm({ title, text: t('detail.deleteText'), confirmLabel: t('common:delete'), isDestructive: true }))
    )
      return;
    await contacts.deleteContact(contactId);
    showToast(t('detail.deleted'));
    navigation.goBack();
  }

  if (!contact) {
    return (
      <Screen title={t('detail.title')}>
        {isLoading && <Skeleton />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {contact === null && <EmptyState icon={Users} title={t('errors.NOT_FOUND')} />}
      </Screen>
    );
  }
  const customer = contact.company ?? contact.name;
  // A record is filed with its `contactId`, so only a shared contact is linked to a new one.
  const isLinkable = contact.sharedWithAssistant && consent.hasConsents(['contacts']);
  return (
    <Screen
      title={t('detail.title')}
      actions={
        <>
          <IconButton
            icon={Pencil}
            size={20}
            label={t('common:edit')}
            onPress={() => navigation.navigate('ContactForm', { contact })}
          />
          <IconButton
            icon={Trash}
            size={20}
            label={t('detail.delete')}
            onPress={() => deleteContact().catch(reportError)}
          />
        </>
      }
    >
      <ContactHeader contact={contact} />
      <ContactChannels contact={contact} />
      <ShareSwitch
        value={contact.sharedWithAssistant}
        onChange={(isShared) => contacts.setShared(contactId, isShared).catch(reportError)}
      />
      <CustomerItems customer={customer} contactId={contactId} />
      <CustomerActions customer={customer} contactId={isLinkable ? contactId : undefined} className="pb-2" />
      <Section>
        <ListRow
          icon={Share}
          title={t('detail.export')}
          trailing={null}
          onPress={() => contacts.exportContacts([contact], contact.name).catch(reportError)}
        />
      </Section>
    </Screen>
  );
}
