import * as repository from '../db/repositories/taskRepository';
import { addMilliseconds, readCurrentTime } from '../domain/localCalendar';
import { SNOOZE_DURATION_MS } from '../domain/reminderSchedule';
import { createReminderService } from './reminderService';

/** Every change to a task. A method resolves once the change is stored; reminders follow and cannot fail it. */
export function createTaskService(runtime) {
  const { services, database, invalidateTags } = runtime;
  const reminders = createReminderService(runtime);
  const readTime = () => readCurrentTime(services.clock);

  /** Call after a committed change. Asks for the notification permission if one of `savedTasks` has a reminder. */
  function notifyChange(savedTasks = []) {
    const { now } = readTime();
    invalidateTags(['Task']);
    reminders.syncReminders();
    const hasReminder = ({ status, isTough, dueAt }) => isTough || (status === 'open' && dueAt !== null && dueAt > now);
    if (savedTasks.some(hasReminder)) reminders.requestPermission();
  }

  const runWrite = (write, args) => database.transaction((transaction) => write(transaction, ...args));

  async function editTask(write, ...args) {
    const task = await runWrite(write, args);
    notifyChange([task]);
    return task;
  }

  async function changeTaskState(write, ...args) {
    const task = await runWrite(write, args);
    notifyChange();
    if (task) reminders.dismissReminders(task.id);
    return task;
  }

  /** Creates one task per input and returns the new ones. An input whose `id` is already a task is skipped. */
  async function createTasks(inputs, { source, sourceId }) {
    const tasks = await repository.insertTasks(database, inputs, { source, sourceId, createdAt: readTime().now });
    notifyChange(tasks);
    return tasks;
  }

  return {
    startModule: reminders.startModule,
    reminders,
    notifyChange,
    createTasks,
    saveTask: (id, input) => editTask(repository.saveTask, id, input, readTime().now),
    updateTask: (id, input) => editTask(repository.updateTask, id, input),
    setTough: (id, isTough) => editTask(repository.setTough, id, isTough),
    completeTask: (id) => changeTaskState(repository.completeTask, id, readTime()),
    reopenTask: (id, { isUndo = false } = {}) => changeTaskState(repository.reopenTask, id, { ...readTime(), isUndo }),
    snoozeTask: (id) => changeTaskState(repository.snoozeTask, id, addMilliseconds(readTime().now, SNOOZE_DURATION_MS)),
    deleteTask: (id) => changeTaskState(repository.deleteTask, id),
    restoreTask: (task) => changeTaskState(repository.restoreTask, task),
  };
}
