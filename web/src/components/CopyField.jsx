import { App, Button, Input } from 'antd';
import { Copy } from 'lucide-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

export default function CopyField({ label, value }) {
  const { t } = useTranslation();
  const { message } = App.useApp();
  const inputRef = useRef(null);

  async function copyValue() {
    try {
      await navigator.clipboard.writeText(value);
      message.success(t('states.copied'));
    } catch {
      inputRef.current.focus({ cursor: 'all' });
      message.info(t('states.copyBlocked'));
    }
  }

  return (
    <div className="flex w-full gap-2">
      <Input
        ref={inputRef}
        readOnly
        variant="filled"
        aria-label={label}
        value={value}
        onFocus={({ target }) => target.select()}
        className="truncate"
      />
      <Button icon={<Copy size={16} />} onClick={copyValue}>
        {t('actions.copy')}
      </Button>
    </div>
  );
}
