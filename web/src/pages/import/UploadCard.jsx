import { Button, Upload } from 'antd';
import { Check, FileUp } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Card from '../../components/Card.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useUploadImportMutation } from '../../services/importApi.js';
import ImportErrorAlert from './ImportErrorAlert.jsx';
import ProgressPanel from './ProgressPanel.jsx';
import { useLimitText } from './useImportErrorText.js';

const HINT_KEYS = ['rows', 'columns', 'amounts', 'cleanup'];

function useFileUpload() {
  const navigate = useNavigate();
  const [uploadImport, { isLoading, error }] = useUploadImportMutation();
  const [percent, setPercent] = useState(0);
  const requestRef = useRef(null);
  useEffect(() => () => requestRef.current?.abort(), []);

  async function startUpload({ file }) {
    setPercent(0);
    requestRef.current = uploadImport({ file, onProgress: setPercent });
    const { data } = await requestRef.current;
    if (data) navigate(`/import/${data.id}`);
  }

  const cancelUpload = () => requestRef.current.abort();
  return { startUpload, cancelUpload, percent, isLoading, error: error?.name === 'AbortError' ? null : error };
}

export default function UploadCard() {
  const { t } = useTranslation('import');
  const { currency } = useAccount().workspace;
  const getLimitText = useLimitText();
  const { startUpload, cancelUpload, percent, isLoading, error } = useFileUpload();
  return (
    <>
      {error && <ImportErrorAlert error={error} />}
      <Card>
        <div className="grid gap-x-8 gap-y-5 lg:grid-cols-[3fr_2fr]">
          {isLoading ? (
            <ProgressPanel title={t('progress.uploading')} percent={percent}>
              <Button onClick={cancelUpload}>{t('actions.cancel')}</Button>
            </ProgressPanel>
          ) : (
            <Upload.Dragger
              accept=".csv,.tsv,.txt,.xlsx"
              showUploadList={false}
              customRequest={(request) => void startUpload(request)}
            >
              <div className="flex flex-col items-center px-4 py-6">
                <div className="mb-4 rounded-2xl bg-accent-soft p-3.5 text-accent">
                  <FileUp size={26} />
                </div>
                <p className="text-base font-semibold">{t('upload.title')}</p>
                <p className="mt-1 text-slate-600">
                  {t('upload.formats', { csvSize: getLimitText('csvBytes'), xlsxSize: getLimitText('xlsxBytes') })}
                </p>
                <span className="mt-5 rounded-lg bg-accent px-4 py-2 font-medium text-white">{t('upload.choose')}</span>
              </div>
            </Upload.Dragger>
          )}
          <div className="self-center">
            <h2 className="text-base font-semibold">{t('upload.hintTitle')}</h2>
            <ul className="mt-3 flex flex-col gap-2.5 text-slate-600">
              {HINT_KEYS.map((key) => (
                <li key={key} className="flex gap-2.5">
                  <Check size={16} className="mt-[3px] shrink-0 text-accent" />
                  {t(`upload.hints.${key}`, { currency })}
                </li>
              ))}
            </ul>
          </div>
        </div>
      </Card>
    </>
  );
}
