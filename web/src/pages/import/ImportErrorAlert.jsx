import { Alert } from 'antd';
import { useImportErrorText } from './useImportErrorText.js';

export default function ImportErrorAlert({ error, type = 'error', action }) {
  const { message, location } = useImportErrorText()(error);
  const title = (
    <div className="flex flex-wrap items-center justify-between gap-3 py-1 pl-1">
      <div className="min-w-0 grow basis-64 break-words">
        {location && <p className="font-semibold">{location}</p>}
        <p>{message}</p>
      </div>
      {action}
    </div>
  );
  return <Alert type={type} showIcon title={title} />;
}
