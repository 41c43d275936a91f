import { Button, Form, Modal } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorAlert from './ErrorAlert.jsx';

/**
 * A form in a dialog that is open while it is mounted. It closes when `onSubmit(values)` resolves; when that rejects,
 * it shows the API error and keeps the input.
 */
export default function FormModal({ title, submitText, namespace, width, onSubmit, onClose, children, ...formProps }) {
  const { t } = useTranslation();
  const [hasInput, setHasInput] = useState(false);
  const [submission, setSubmission] = useState({});

  async function submitForm(values) {
    if (submission.isPending) return;
    setSubmission({ isPending: true });
    try {
      await onSubmit(values);
      onClose();
    } catch (error) {
      setSubmission({ error });
    }
  }

  return (
    <Modal
      open
      className="!pb-6"
      title={title}
      width={width}
      footer={null}
      mask={{ closable: false }}
      keyboard={!hasInput}
      onCancel={onClose}
    >
      <Form
        name="dialog"
        layout="vertical"
        className="!mt-5"
        onInput={() => setHasInput(true)}
        onFinish={submitForm}
        {...formProps}
      >
        {children}
        <ErrorAlert error={submission.error} namespace={namespace} className="mb-5" />
        <div className="flex justify-end gap-2">
          <Button onClick={onClose}>{t('actions.cancel')}</Button>
          <Button type="primary" htmlType="submit" loading={submission.isPending}>
            {submitText ?? t('actions.save')}
          </Button>
        </div>
      </Form>
    </Modal>
  );
}
