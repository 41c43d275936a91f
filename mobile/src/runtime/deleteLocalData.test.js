import { describe, expect, it, vi } from 'vitest';
import { createFakePhoneServices } from '../../../test/fakes/phoneServices';
import { startTestRuntime } from '../../../test/support/phoneRuntime';
import { startTaskRuntime } from '../../../test/support/tasks';
import { findTask } from '../db/repositories/taskQueryRepository';
import { createFileCache } from '../device/fileCache';
import { createTokenStore } from '../device/tokenStore';
import { selectSettings, updateSettings } from '../redux/slices/settingsSlice';
import { deleteLocalData } from './deleteLocalData';

const TOKENS = { sessionToken: 'session', refreshToken: 'refresh', expiresAt: '2099-01-01T00:00:00.000Z' };

describe('deleteLocalData', () => {
  it('removes the database, settings, tokens, cached files and all notifications', async () => {
    const { runtime, notifier, addTask, advanceTo } = await startTaskRuntime();
    const { services } = runtime;
    const protectedEntry = {
      delete() {
        throw new Error('permission denied');
      },
    };
    const cachedFile = { delete: vi.fn() };
    services.fileCache = createFileCache({ Paths: { cache: { list: () => [protectedEntry, cachedFile] } } });
    runtime.store.dispatch(updateSettings({ hasCompletedOnboarding: true }));
    await addTask('Complaint', { isTough: true });
    await advanceTo('2027-03-18T09:00:00Z');
    await services.tokenStore.write(TOKENS);
    await addTask('Call', { dueAt: '2027-03-19T09:00:00Z' });

    await deleteLocalData(runtime, { shouldRetry: () => expect.unreachable() });

    expect([await notifier.listPending(), notifier.listVisible(), await services.keyValueStorage.getAllKeys()]).toEqual(
      [[], [], []],
    );
    expect(await services.tokenStore.read()).toBeNull();
    expect(cachedFile.delete).toHaveBeenCalledOnce();
    const restartedRuntime = await startTestRuntime(services);
    expect(await findTask(restartedRuntime.database, 'Call')).toBeNull();
    expect(restartedRuntime.select(selectSettings).hasCompletedOnboarding).toBe(false);
  });

  it('continues after a failed step and repeats only that step', async () => {
    const { runtime, notifier } = await startTaskRuntime();
    const cancelAll = vi.spyOn(notifier, 'cancelAll').mockRejectedValueOnce(new Error('service unavailable'));
    const deleteDatabase = vi.spyOn(runtime.services.sqlite, 'deleteDatabase');
    await deleteLocalData(runtime, { shouldRetry: async () => true });
    expect([cancelAll.mock.calls.length, deleteDatabase.mock.calls.length]).toEqual([2, 1]);
  });
});

describe('a new install', () => {
  it('discards tokens that the keychain kept from an earlier one, without a request', async () => {
    const keychain = new Map();
    const tokenStore = createTokenStore({
      getItemAsync: async (key) => keychain.get(key) ?? null,
      setItemAsync: async (key, value) => keychain.set(key, value),
      deleteItemAsync: async (key) => keychain.delete(key),
    });
    await tokenStore.write(TOKENS);
    const openConnection = vi.fn();
    const runtime = await startTestRuntime(
      createFakePhoneServices({ tokenStore, fetch: openConnection, createSocket: openConnection }),
    );
    await vi.waitFor(() => expect(keychain.size).toBe(0));
    expect(runtime.select(selectSettings).hasCompletedOnboarding).toBe(false);
    expect(openConnection).not.toHaveBeenCalled();
  });
});
