import { LIMITS, LOGO_CONTENT_TYPES } from '@roadlark/protocol';
import { Button, Upload } from 'antd';
import { ImageIcon, UploadIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorAlert from '../../components/ErrorAlert.jsx';

async function findFileError(file) {
  if (file.size > LIMITS.logoBytes) return { code: 'LIMIT_EXCEEDED' };
  const isImage = LOGO_CONTENT_TYPES.includes(file.type) && (await createImageBitmap(file).catch(() => null));
  return isImage ? null : { code: 'UNSUPPORTED_IMAGE' };
}

/** `value` is `{ url, file }`, where `file` is a newly chosen logo, or null when the logo was removed. */
export default function LogoField({ id, value, onChange }) {
  const { t } = useTranslation('branding');
  const [error, setError] = useState(null);

  async function selectFile(file) {
    const fileError = file && (await findFileError(file));
    setError(fileError);
    if (!fileError) {
      if (value.file) URL.revokeObjectURL(value.url);
      onChange({ file, url: file && URL.createObjectURL(file) });
    }
    return Upload.LIST_IGNORE;
  }

  return (
    <>
      <div className="flex flex-wrap items-center gap-2">
        <div className="flex size-16 items-center justify-center rounded-lg border border-slate-300 bg-white p-1.5 text-slate-400">
          {value.url ? (
            <img src={value.url} alt={t('logo.current')} className="size-full object-contain" />
          ) : (
            <ImageIcon size={22} />
          )}
        </div>
        <Upload id={id} accept={LOGO_CONTENT_TYPES.join(',')} showUploadList={false} beforeUpload={selectFile}>
          <Button icon={<UploadIcon size={16} />}>{t('logo.choose')}</Button>
        </Upload>
        {value.url && (
          <Button type="text" className="!px-2" onClick={() => selectFile(null)}>
            {t('logo.remove')}
          </Button>
        )}
      </div>
      <ErrorAlert error={error} namespace="branding" className="mt-3" />
    </>
  );
}
