import { Modal } from 'antd';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

const preventUnload = (event) => event.preventDefault();

/** While mounted, asks before the user leaves the page. */
export default function UnsavedChangesPrompt() {
  const { t } = useTranslation('common', { keyPrefix: 'unsavedChanges' });
  const blocker = useBlocker(({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname);
  useBeforeUnload(preventUnload);
  return (
    <Modal
      open={blocker.state === 'blocked'}
      centered
      width={416}
      title={t('title')}
      okText={t('discard')}
      okButtonProps={{ danger: true }}
      cancelText={t('keep')}
      onOk={() => blocker.proceed?.()}
      onCancel={() => blocker.reset?.()}
    >
      {t('description')}
    </Modal>
  );
}
