import Flame from 'lucide-react-native/icons/flame';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import CustomerField from '../../../components/CustomerField';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import TextField from '../../../components/TextField';
import { useTaskForm } from '../hooks/useTaskForm';
import DueDateField from './DueDateField';
import TaskSourceRow from './TaskSourceRow';

const TITLE_STYLE = { minHeight: 68 };

export default function TaskForm({ task, initialValues }) {
  const { t } = useTranslation('tasks');
  const { control, isSubmitting, saveForm, saveAndToggle, deleteAndClose } = useTaskForm(task, initialValues);
  const { field: toughField } = useController({ control, name: 'isTough' });
  const isDone = task?.status === 'done';

  const footer = (
    <View className="flex-row gap-2">
      {task && (
        <Button
          variant="secondary"
          label={t(isDone ? 'actions.reopen' : 'actions.complete')}
          disabled={isSubmitting}
          onPress={saveAndToggle}
          className="flex-1"
        />
      )}
      <Button label={t('common:save')} isLoading={isSubmitting} onPress={saveForm} className="flex-1" />
    </View>
  );

  return (
    <Screen
      title={t(`form.screenTitle.${task?.status ?? 'new'}`)}
      actions={task && <IconButton icon={Trash} size={20} label={t('common:delete')} onPress={deleteAndClose} />}
      footer={footer}
    >
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={!task}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={TITLE_STYLE}
      />
      <DueDateField control={control} isDone={isDone} />
      <CustomerField control={control} />
      {(!isDone || task.hasSource) && (
        <Section>
          {!isDone && (
            <SwitchRow
              icon={Flame}
              title={t('actions.setTough')}
              subtitle={t('form.toughHint')}
              value={toughField.value}
              onValueChange={toughField.onChange}
            />
          )}
          {task?.hasSource && <TaskSourceRow task={task} />}
        </Section>
      )}
      <TextField multiline control={control} name="note" label={t('form.note')} />
    </Screen>
  );
}
