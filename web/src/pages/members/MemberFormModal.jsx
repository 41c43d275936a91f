import {
  MEMBER_ROLES,
  SALES_SCOPE_FIELDS,
  memberInvitationSchema,
  restrictedSalesScopeSchema,
} from '@roadlark/protocol';
import { App, Form, Input, Radio, Segmented } from 'antd';
import { useTranslation } from 'react-i18next';
import DimensionValueSelect from '../../components/DimensionValueSelect.jsx';
import FormModal from '../../components/FormModal.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import { useInviteMemberMutation, useUpdateMemberMutation } from '../../services/memberApi.js';

const { shape } = memberInvitationSchema;
const SCOPE_TYPE_PATH = ['salesScope', 'type'];
const SCOPE_VALUES_PATH = ['salesScope', 'values'];

function SalesScopeFields() {
  const { t } = useTranslation('members');
  const form = Form.useFormInstance();
  const scopeType = Form.useWatch(SCOPE_TYPE_PATH, form);
  const options = [...SALES_SCOPE_FIELDS, 'all'].map((value) => ({ value, label: t(`scope.types.${value}`) }));
  return (
    <>
      <Form.Item
        name={SCOPE_TYPE_PATH}
        label={t('scope.label')}
        rules={[{ required: true, message: t('scope.required') }]}
      >
        <Radio.Group
          vertical
          aria-label={t('scope.label')}
          options={options}
          onChange={() => form.setFieldValue(SCOPE_VALUES_PATH, [])}
        />
      </Form.Item>
      {SALES_SCOPE_FIELDS.includes(scopeType) && (
        <Form.Item
          name={SCOPE_VALUES_PATH}
          label={t(`scope.values.${scopeType}`)}
          rules={createSchemaRules(restrictedSalesScopeSchema.shape.values, t('scope.valuesRequired'))}
        >
          <DimensionValueSelect key={scopeType} field={scopeType} mode="multiple" />
        </Form.Item>
      )}
    </>
  );
}

/** Edits `member`, or invites a new one when it has no `id`. */
export default function MemberFormModal({ member, onInvited, onClose }) {
  const { t } = useTranslation('members');
  const { message } = App.useApp();
  const [form] = Form.useForm();
  const role = Form.useWatch('role', form) ?? member.role;
  const [inviteMember] = useInviteMemberMutation();
  const [updateMember] = useUpdateMemberMutation();
  // An admin who becomes a rep must not keep access to all sales by default.
  const initialValues = { ...member, salesScope: member.role === 'rep' ? member.salesScope : undefined };

  async function submitForm(values) {
    if (member.id) {
      await updateMember({ ...values, id: member.id }).unwrap();
      message.success(t('states.saved'));
    } else {
      onInvited(await inviteMember(values).unwrap());
    }
  }

  return (
    <FormModal
      title={t(member.id ? 'edit' : 'invite')}
      submitText={t(member.id ? 'actions.save' : 'createInvitation')}
      namespace="members"
      form={form}
      initialValues={initialValues}
      noValidate
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Form.Item name="name" label={t('labels.name')} rules={createSchemaRules(shape.name, t('validation.name'))}>
        <Input autoFocus autoComplete="off" maxLength={shape.name.maxLength} />
      </Form.Item>
      <Form.Item
        name="email"
        label={t('labels.email')}
        validateDebounce={800}
        rules={createSchemaRules(shape.email, t('validation.email'))}
      >
        <Input type="email" autoComplete="off" disabled={Boolean(member.id)} />
      </Form.Item>
      <Form.Item name="role" label={t('role.label')} extra={t(`role.descriptions.${role}`)}>
        <Segmented
          block
          aria-label={t('role.label')}
          options={MEMBER_ROLES.map((value) => ({ value, label: t(`role.names.${value}`) }))}
        />
      </Form.Item>
      {role === 'rep' && <SalesScopeFields />}
    </FormModal>
  );
}
