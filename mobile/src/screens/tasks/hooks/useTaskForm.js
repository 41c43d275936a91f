import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showErrorToast, showToast } from '../../../components/toasts';
import { createFormResolver } from '../../../domain/formResolver';
import { taskInputSchema } from '../../../domain/taskInput';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { useRuntime } from '../../../runtime/RuntimeContext';

const resolver = createFormResolver(taskInputSchema.extend({ isTough: z.boolean() }));

/** `task` is null for a new task, which starts from `initialValues`. A failed save keeps the form open with its text. */
export function useTaskForm(task, initialValues) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { tasks, services } = useRuntime();
  const { toggleTask, deleteTask } = useTaskActions();
  const [id] = useState(() => task?.id ?? services.createId());
  const { title = '', dueAt = null, customer, note, isTough = false } = task ?? initialValues;
  const defaultValues = { title, dueAt, customer: customer ?? '', note: note ?? '', isTough };
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting, dirtyFields },
  } = useForm({ resolver, defaultValues });
  const allowLeaving = useDiscardGuard(isDirty);

  function closeForm() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const createSubmitHandler = (finishSave) =>
    handleSubmit(async (values) => {
      try {
        await tasks.saveTask(id, {
          ...values,
          isTough: dirtyFields.isTough || initialValues?.isTough ? values.isTough : undefined,
        });
        await finishSave();
        closeForm();
      } catch (error) {
        showErrorToast(t, error);
      }
    });

  return {
    control,
    isSubmitting,
    saveForm: createSubmitHandler(() => showToast(t(task ? 'toast.saved' : 'toast.added'))),
    saveAndToggle: createSubmitHandler(() => toggleTask(task)),
    deleteAndClose: async () => (await deleteTask(task)) && closeForm(),
  };
}
