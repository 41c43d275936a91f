import { Button } from 'antd';
import { useTranslation } from 'react-i18next';

export default function WizardActions({ onDiscard, children }) {
  const { t } = useTranslation('import');
  return (
    <div className="sticky bottom-0 z-10 -my-2 flex flex-wrap items-center justify-between gap-2 border-t border-slate-200 bg-slate-50 py-3 max-sm:*:grow">
      <Button onClick={onDiscard}>{t('discard')}</Button>
      <div className="flex flex-wrap items-center gap-2 max-sm:*:grow">{children}</div>
    </div>
  );
}
