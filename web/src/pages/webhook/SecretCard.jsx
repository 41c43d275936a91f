import { Button } from 'antd';
import { Eye, EyeOff, RefreshCw } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import CopyField from '../../components/CopyField.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRotateWebhookSecretMutation } from '../../services/webhookApi.js';

export default function SecretCard({ secret }) {
  const { t } = useTranslation('webhook');
  const [isRevealed, setIsRevealed] = useState(false);
  const { confirmAction } = useFeedback('webhook');
  const [rotateSecret] = useRotateWebhookSecretMutation();

  function confirmRotation() {
    confirmAction({
      title: t('rotate.title'),
      description: t('rotate.description'),
      confirmText: t('rotate.action'),
      successText: t('rotate.done'),
      onConfirm: rotateSecret,
    });
  }

  return (
    <Card title={t('secret.title')} description={t('secret.description')}>
      {isRevealed ? (
        <CopyField label={t('secret.title')} value={secret} />
      ) : (
        <div aria-hidden className="truncate rounded-lg bg-slate-100 px-3 py-2 tracking-widest text-slate-600">
          {'•'.repeat(24)}
        </div>
      )}
      <div className="mt-4 flex flex-wrap gap-2 max-sm:*:grow">
        <Button icon={isRevealed ? <EyeOff size={16} /> : <Eye size={16} />} onClick={() => setIsRevealed(!isRevealed)}>
          {t(isRevealed ? 'secret.hide' : 'secret.reveal')}
        </Button>
        <Button icon={<RefreshCw size={16} />} onClick={confirmRotation}>
          {t('rotate.action')}
        </Button>
      </div>
    </Card>
  );
}
