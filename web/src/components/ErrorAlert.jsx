import { Alert } from 'antd';
import { useErrorMessage } from '../hooks/useErrorMessage.js';

export default function ErrorAlert({ error, namespace, className }) {
  const getErrorMessage = useErrorMessage(namespace);
  if (!error) return null;
  return (
    <div className={className}>
      <Alert type="error" showIcon title={getErrorMessage(error)} />
    </div>
  );
}
