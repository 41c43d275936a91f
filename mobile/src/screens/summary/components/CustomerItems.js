import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@roadlark/assistant';
import { formatRecordAmount, summarizeRecord } from '@roadlark/assistant/records';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorState from '../../../components/ErrorState';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import TaskRow from '../../../components/TaskRow';
import { useGetCustomerItemsQuery } from '../../../redux/endpoints/contactEndpoints';
import ContactRow from '../../contacts/components/ContactRow';

const MAX_EXCERPT_LENGTH = 110;

function ItemSection({ title, items, initialCount = 3, renderItem, t }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, initialCount);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {visibleItems.map(renderItem)}
      {visibleItems.length < items.length && (
        <ListRow
          tone="brandText"
          title={t('items.showMore')}
          trailing={<Icon icon={ChevronDown} size={18} />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

/** The phone's own tasks and records for a customer, and its contacts unless they are shown for `contactId`. */
export default function CustomerItems({ customer, contactId, lang }) {
  const { t, i18n } = useTranslation('contacts', { lng: lang });
  const navigation = useNavigation();
  const { currentData: items, error, refetch } = useGetCustomerItemsQuery({ customer, contactId });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!items) return null;

  function renderRecord(record) {
    const formatOptions = { lang: lang ?? i18n.language, currency: record.currency };
    const amount = record.amount !== null && formatRecordAmount(record.amount, formatOptions);
    const excerpt = summarizeRecord(record);
    return (
      <ListRow
        key={record.id}
        title={[formatDate(record.date, formatOptions), amount].filter(Boolean).join(' · ')}
        subtitle={
          excerpt.length > MAX_EXCERPT_LENGTH
            ? `${excerpt.slice(0, MAX_EXCERPT_LENGTH).replace(/ \S*$/, '')}…`
            : excerpt
        }
        onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
      />
    );
  }

  return (
    <>
      <ItemSection
        t={t}
        title={t('items.tasks')}
        items={items.tasks}
        renderItem={(task) => <TaskRow key={task.id} task={task} />}
      />
      <ItemSection
        t={t}
        title={t('items.reports', { count: items.reports.length })}
        items={items.reports}
        initialCount={1}
        renderItem={renderRecord}
      />
      <ItemSection t={t} title={t('items.offers')} items={items.offers} renderItem={renderRecord} />
      {!contactId && (
        <ItemSection
          t={t}
          title={t('title')}
          items={items.contacts}
          renderItem={(contact) => <ContactRow key={contact.id} contact={contact} showsCompany={false} />}
        />
      )}
    </>
  );
}
