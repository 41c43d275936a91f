import { LANGUAGES } from '@roadlark/protocol';
import { Button, Dropdown } from 'antd';
import { Globe } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from '../i18n/index.js';

export default function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const items = LANGUAGES.map((lng) => ({ key: lng, label: <span lang={lng}>{t('language.name', { lng })}</span> }));
  const languageCode = i18n.language.toUpperCase();
  return (
    <Dropdown
      trigger={['click']}
      placement="bottomRight"
      menu={{ items, selectedKeys: [i18n.language], onClick: ({ key }) => selectLanguage(key) }}
    >
      <Button
        type="text"
        className="!px-2.5"
        icon={<Globe size={16} />}
        aria-label={`${t('language.label')}: ${languageCode}`}
      >
        {languageCode}
      </Button>
    </Dropdown>
  );
}
