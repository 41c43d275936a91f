import { Button } from 'antd';
import { RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useGetModelStatusQuery } from '../../services/modelApi.js';
import ModelServerCard from './ModelServerCard.jsx';

export default function ModelsPage() {
  const { t } = useTranslation('models');
  const query = useGetModelStatusQuery();
  return (
    <Page
      title={t('navigation.models')}
      description={t('description')}
      actions={
        <Button icon={<RefreshCw size={16} />} loading={query.isFetching} onClick={query.refetch}>
          {t('checkAgain')}
        </Button>
      }
    >
      <QueryState query={query} namespace="models">
        {({ languageModel, transcription }) => (
          <div className="grid gap-5 lg:grid-cols-2">
            <ModelServerCard kind="languageModel" variablePrefix="LLM" server={languageModel} />
            <ModelServerCard kind="transcription" variablePrefix="TRANSCRIPTION" server={transcription} />
          </div>
        )}
      </QueryState>
    </Page>
  );
}
