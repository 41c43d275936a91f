import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { createFakeNotifier } from '../../../../test/fakes/notifier';
import { renderDemoApp } from '../../../test/renderApp';
import { createDatePicker } from '../../device/datePicker';
import { createExactAlarms } from '../../device/exactAlarms';

const clock = { now: () => new Date('2027-03-17T09:00:00Z'), getTimeZone: () => 'Europe/Berlin' };

const DateTimePicker = (props) => <View testID="native-picker" {...props} />;

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const enterTitle = (title) => act(async () => fireEvent.changeText(screen.getByLabelText('Title'), title));

async function openNewTaskForm(serviceOverrides) {
  const services = await renderDemoApp({ clock, ...serviceOverrides });
  fireEvent.press(screen.getByRole('tab', { name: 'Tasks' }));
  await pressButton('Add your first task');
  await screen.findByLabelText('Title');
  return services;
}

describe('task form', () => {
  it('validates the title, then saves with a quick due date and opens from the reminder', async () => {
    const { notifier } = await openNewTaskForm();
    await pressButton('Save');
    await screen.findByText('Give the task a title.');
    await enterTitle('x'.repeat(141));
    await screen.findByText(/up to 140 characters/);
    await enterTitle('Call back');
    await pressButton('Tomorrow');
    await pressButton('Save');
    await screen.findByRole('checkbox', { name: 'Call back', checked: false });
    const [reminder] = await notifier.listPending();
    expect(reminder).toMatchObject({ title: 'Call back', fireAt: '2027-03-18T08:00:00.000Z' });

    await act(async () => notifier.emitResponse({ taskId: reminder.taskId, action: 'open' }));
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Call back');
  });

  it("takes the due date from the platform's picker and keeps it when the picker is cancelled", async () => {
    const pickedDate = new Date('2027-03-19T13:30:00Z');
    const otherDate = new Date('2027-04-01T08:00:00Z');
    const dialogAnswers = [pickedDate, pickedDate, otherDate, null];
    function open({ onValueChange, onDismiss }) {
      const answer = dialogAnswers.shift();
      return answer ? onValueChange({}, answer) : onDismiss();
    }
    async function pickDate(date, buttonName) {
      await pressButton(/^Due:/);
      if (Platform.OS === 'android') return;
      fireEvent(await screen.findByTestId('native-picker'), 'valueChange', {}, date);
      await pressButton(buttonName);
    }
    await openNewTaskForm({
      datePicker: createDatePicker({ DateTimePicker, DateTimePickerAndroid: { open } }, Platform.OS),
    });
    await pickDate(pickedDate, 'Apply');
    await screen.findByText('Friday, 14:30');
    await pickDate(otherDate, 'Close');
    expect(await screen.findByText('Friday, 14:30')).toBeOnTheScreen();
  });

  it('explains denied notifications and exact alarms beside the due date', async () => {
    const notifier = createFakeNotifier(clock);
    notifier.setPermission({ isGranted: false, canAskAgain: false });
    const Linking = { sendIntent: jest.fn().mockRejectedValue(new Error('no activity')), openSettings: jest.fn() };
    const { appState } = await openNewTaskForm({
      notifier,
      exactAlarms: createExactAlarms(Linking, { OS: 'android', Version: 34 }),
    });
    await pressButton('In 1 hour');
    await screen.findByText(/Notifications are off for Roadlark/);

    notifier.setPermission({ isGranted: true, canAskAgain: false });
    await act(async () => appState.emit('active'));
    await pressButton(/Get reminders on time/);
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });
});
