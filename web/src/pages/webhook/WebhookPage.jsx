import { useTranslation } from 'react-i18next';
import Page from '../../components/Page.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useGetWebhookQuery } from '../../services/webhookApi.js';
import DeliveryLog from './DeliveryLog.jsx';
import EndpointCard from './EndpointCard.jsx';
import SecretCard from './SecretCard.jsx';
import SetupSteps from './SetupSteps.jsx';

export default function WebhookPage() {
  const { t } = useTranslation('webhook');
  const query = useGetWebhookQuery();
  return (
    <Page title={t('navigation.webhook')} description={t('description')}>
      <QueryState query={query}>
        {({ webhook }) => (
          <>
            <div className="grid gap-6 xl:grid-cols-2">
              <EndpointCard key={webhook?.url} webhook={webhook} />
              {webhook ? <SecretCard secret={webhook.secret} /> : <SetupSteps />}
            </div>
            {webhook && <DeliveryLog isPaused={!webhook.isEnabled} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
