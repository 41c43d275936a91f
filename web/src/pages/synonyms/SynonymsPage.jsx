import { Button, Tag } from 'antd';
import { BookA, Pencil, Plus, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.jsx';
import Page from '../../components/Page.jsx';
import SearchableTable from '../../components/SearchableTable.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useDeleteSynonymMutation, useGetSynonymsQuery } from '../../services/synonymApi.js';
import SynonymFormModal from './SynonymFormModal.jsx';

function SynonymActions({ synonym, onEdit }) {
  const { t } = useTranslation('synonyms');
  const { confirmAction } = useFeedback();
  const [deleteSynonym] = useDeleteSynonymMutation();
  const { id, term } = synonym;

  function confirmDeletion() {
    confirmAction({
      title: t('delete.title', { term }),
      description: t('delete.description'),
      confirmText: t('actions.delete'),
      successText: t('delete.success'),
      onConfirm: () => deleteSynonym(id),
    });
  }

  return (
    <div className="flex justify-end">
      <Button
        type="text"
        icon={<Pencil size={16} />}
        aria-label={`${t('actions.edit')}: ${term}`}
        onClick={() => onEdit(synonym)}
      />
      <Button
        type="text"
        icon={<Trash2 size={16} />}
        aria-label={`${t('actions.delete')}: ${term}`}
        onClick={confirmDeletion}
      />
    </div>
  );
}

export default function SynonymsPage() {
  const { t } = useTranslation('synonyms');
  const query = useGetSynonymsQuery();
  const [editedSynonym, setEditedSynonym] = useState(null);
  const getMeaning = ({ field, value }) => (field === 'measure' ? t(`salesFields.${value}`) : value);
  const columns = [
    { title: t('term'), render: ({ term }) => <span className="font-medium">{term}</span> },
    { title: t('value'), stackBelow: 'md', render: getMeaning },
    { title: t('field'), stackBelow: 'md', render: ({ field }) => <Tag>{t(`salesFields.${field}`)}</Tag> },
    {
      title: <span className="sr-only">{t('actions.label')}</span>,
      width: 116,
      render: (synonym) => <SynonymActions synonym={synonym} onEdit={setEditedSynonym} />,
    },
  ];
  const addButton = (
    <Button type="primary" icon={<Plus size={16} />} onClick={() => setEditedSynonym({ field: 'customer' })}>
      {t('add')}
    </Button>
  );
  return (
    <Page
      title={t('navigation.synonyms')}
      description={t('description')}
      actions={query.data?.items.length > 0 && addButton}
    >
      <SearchableTable
        query={query}
        namespace="synonyms"
        columns={columns}
        getSearchTexts={(synonym) => [synonym.term, getMeaning(synonym)]}
        emptyState={
          <EmptyState icon={BookA} title={t('empty.title')} description={t('empty.description')} action={addButton} />
        }
      />
      {editedSynonym && <SynonymFormModal synonym={editedSynonym} onClose={() => setEditedSynonym(null)} />}
    </Page>
  );
}
