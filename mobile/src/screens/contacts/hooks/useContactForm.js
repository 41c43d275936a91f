import { useNavigation } from '@react-navigation/native';
import { CONTACT_FIELDS } from '@roadlark/protocol';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../../components/toasts';
import { createFormResolver } from '../../../domain/formResolver';
import { contactInputSchema, formatContactField } from '../../../domain/contactRules';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRuntime } from '../../../runtime/RuntimeContext';

const resolver = createFormResolver(contactInputSchema);

const toFormValues = (contact) =>
  Object.fromEntries(CONTACT_FIELDS.map((field) => [field, formatContactField(contact, field)]));

/** `contact` is absent for a new contact. A failed save keeps the form open with its text. */
export function useContactForm(contact = {}) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { contacts, services } = useRuntime();
  const [id] = useState(() => contact.id ?? services.createId());
  const [scannedValues, setScannedValues] = useState({});
  const [unusedLines, setUnusedLines] = useState([]);
  const [conflict, setConflict] = useState(null);
  const defaultValues = { ...toFormValues(contact), sharedWithAssistant: contact.sharedWithAssistant ?? false };
  const {
    control,
    getValues,
    setValue,
    handleSubmit,
    formState: { isDirty, isSubmitting, isSubmitted },
  } = useForm({ resolver, defaultValues });
  const allowLeaving = useDiscardGuard(isDirty);
  const setField = (field, value) => setValue(field, value, { shouldDirty: true, shouldValidate: isSubmitted });

  /** Fills the form from a scan. A field that the user has typed stays, and the scanned text becomes an unused line. */
  function applyCard(card) {
    const values = toFormValues(card.fields);
    const isTyped = (field) => !['', scannedValues[field], values[field]].includes(getValues(field));
    const displacedLines = CONTACT_FIELDS.filter(isTyped).map((field) => values[field]);
    CONTACT_FIELDS.filter((field) => !isTyped(field)).forEach((field) => setField(field, values[field]));
    setScannedValues(values);
    setUnusedLines([...new Set([...displacedLines, ...card.unusedLines])].filter(Boolean));
  }

  /** With `mode` `replace`, the field's text takes the place of `line` among the unused lines. */
  function assignLine(line, field, mode) {
    const text = getValues(field).trim();
    const isAppended = mode === 'append' && text !== '';
    setField(field, isAppended ? [text, line].join(field === 'address' ? ', ' : ' ') : line);
    setUnusedLines(
      [...new Set(unusedLines.map((unusedLine) => (unusedLine === line ? !isAppended && text : unusedLine)))].filter(
        Boolean,
      ),
    );
  }

  async function storeContact(input, mergeTarget) {
    setConflict(null);
    try {
      await (mergeTarget ? contacts.mergeContact(id, input, mergeTarget) : contacts.saveContact(id, input));
      showToast(t(mergeTarget ? 'duplicate.merged' : 'form.saved'));
      allowLeaving();
      const params = { contactId: mergeTarget?.id ?? id };
      if (contact.id) navigation.popTo('ContactDetail', params);
      else navigation.replace('ContactDetail', params);
    } catch (error) {
      showErrorToast(t, error);
    }
  }

  const submitValidForm = handleSubmit(async (input) => {
    const duplicate = await contacts.findDuplicate(id, input);
    if (duplicate) setConflict({ input, duplicate });
    else await storeContact(input);
  });

  return {
    control,
    getValues,
    isDirty,
    isSubmitting,
    unusedLines,
    conflict,
    applyCard,
    assignLine,
    storeContact,
    submitForm: () => submitValidForm().catch((error) => showErrorToast(t, error)),
    dismissConflict: () => setConflict(null),
  };
}
