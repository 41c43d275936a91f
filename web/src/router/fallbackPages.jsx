import { Button } from 'antd';
import { MapPinOff, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import EmptyState from '../components/EmptyState.jsx';
import { useDocumentTitle } from '../hooks/useDocumentTitle.js';

function FallbackPage({ icon, keyPrefix, onClick }) {
  const { t } = useTranslation('common', { keyPrefix });
  useDocumentTitle(t('title'));
  const action = (
    <Button type="primary" onClick={onClick}>
      {t('action')}
    </Button>
  );
  return <EmptyState icon={icon} title={t('title')} description={t('description')} action={action} />;
}

export function NotFoundPage() {
  const navigate = useNavigate();
  return <FallbackPage icon={MapPinOff} keyPrefix="notFoundPage" onClick={() => navigate('/')} />;
}

export function ErrorPage() {
  return <FallbackPage icon={TriangleAlert} keyPrefix="errorPage" onClick={() => window.location.reload()} />;
}
