import { App } from 'antd';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from './useErrorMessage.js';

export function useFeedback(namespace) {
  const { t } = useTranslation();
  const { message, modal } = App.useApp();
  const getErrorMessage = useErrorMessage(namespace);

  /** Awaits a triggered mutation, shows its error or `successText`, and returns `{ data, error }`. */
  async function reportResult(mutation, successText) {
    const result = await mutation;
    if (result.error) message.error(getErrorMessage(result.error), 6);
    else if (successText) message.success(successText);
    return result;
  }

  /** Asks before a destructive action. `onConfirm` triggers the mutation and returns it. */
  function confirmAction({ title, description, confirmText, successText, onConfirm }) {
    modal.confirm({
      title,
      content: description,
      icon: null,
      centered: true,
      okText: confirmText,
      okButtonProps: { danger: true },
      cancelText: t('actions.cancel'),
      onOk: () => reportResult(onConfirm(), successText),
    });
  }

  return { reportResult, confirmAction };
}
