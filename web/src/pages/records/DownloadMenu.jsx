import { LANGUAGES } from '@roadlark/protocol';
import { Button, Dropdown } from 'antd';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';

/** Offers the file of `format`, `csv` or `pdf`, in each language, starting with the interface language. */
export default function DownloadMenu({ format, getUrl, isDisabled = false }) {
  const { t, i18n } = useTranslation('records');
  const items = [...new Set([i18n.language, ...LANGUAGES])].map((lang) => ({
    key: lang,
    label: (
      <a href={getUrl(lang)} download>
        {t(`download.${format}.${lang}`)}
      </a>
    ),
  }));
  return (
    <Dropdown menu={{ items }} trigger={['click']} placement="bottomRight" disabled={isDisabled}>
      <Button icon={<Download size={16} />}>{t(`download.${format}.label`)}</Button>
    </Dropdown>
  );
}
