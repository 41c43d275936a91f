import { onTestFinished, vi } from 'vitest';
import { readCurrentTime } from '../../mobile/src/domain/localCalendar.js';
import { readTaskSections, readToughJob } from '../../mobile/src/tasks/taskViews.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { startTestRuntime } from './phoneRuntime.js';

/** Starts the phone's runtime on fake timers, by default on a Wednesday at 10:00 in Berlin. A task's id is its title. */
export async function startTaskRuntime(now = '2027-03-17T09:00:00Z') {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  vi.setSystemTime(new Date(now));
  onTestFinished(() => vi.useRealTimers());
  let timeZone = 'Europe/Berlin';
  const services = createFakePhoneServices({ clock: { now: () => new Date(), getTimeZone: () => timeZone } });
  const runtime = await startTestRuntime(services);
  const { tasks, database } = runtime;
  const { waitUntilIdle } = tasks.reminders;
  const readTime = () => readCurrentTime(services.clock);
  return {
    runtime,
    tasks,
    notifier: services.notifier,
    readTime,
    addTask: (title, fields) => tasks.saveTask(title, { title, ...fields }),
    readToughJob: () => readToughJob(database, readTime()),
    async advanceTo(instant) {
      await waitUntilIdle();
      await vi.advanceTimersByTimeAsync(Date.parse(instant) - Date.now());
      await waitUntilIdle();
    },
    changeTimeZone(name) {
      timeZone = name;
      services.appState.emit('active');
    },
    async listPending() {
      await waitUntilIdle();
      return services.notifier.listPending();
    },
    /** Returns the titles of each section that has any. */
    async readSectionTitles() {
      const sections = (await readTaskSections(database, readTime(), {})).filter(({ items }) => items.length > 0);
      return Object.fromEntries(sections.map(({ name, items }) => [name, items.map(({ title }) => title)]));
    },
  };
}
