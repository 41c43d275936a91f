import { expect, it, vi } from 'vitest';
import { createFakePhoneServices } from '../../../test/fakes/phoneServices';
import { startTestRuntime } from '../../../test/support/phoneRuntime';
import { setComposerText } from '../redux/slices/conversationSlice';
import { selectSettings, updateSettings } from '../redux/slices/settingsSlice';

it('refuses to start, and keeps settings and tokens, when the settings cannot be read', async () => {
  const { services, store, stop } = await startTestRuntime();
  store.dispatch(updateSettings({ loudMode: true }));
  await stop();
  const clearTokens = vi.spyOn(services.tokenStore, 'clear');
  const getItem = vi.spyOn(services.keyValueStorage, 'getItem').mockRejectedValue(new Error('storage is locked'));
  await expect(startTestRuntime(services)).rejects.toThrow('storage is locked');
  expect(clearTokens).not.toHaveBeenCalled();

  getItem.mockRestore();
  const runtime = await startTestRuntime(services);
  expect(runtime.select(selectSettings).loudMode).toBe(true);
  await runtime.stop();
  await expect(services.sqlite.deleteDatabase()).resolves.toBeUndefined();
});

it('writes unsent text in the tick in which the app enters the background', async () => {
  const { services, store } = await startTestRuntime();
  const setItem = vi.spyOn(services.keyValueStorage, 'setItem');
  store.dispatch(setComposerText('They need pallets'));
  services.appState.emit('background');
  expect(setItem).toHaveBeenCalledWith('persist:conversation', expect.stringContaining('They need pallets'));
});

it('closes the database although a module fails to stop', async () => {
  const removeListener = () => {
    throw new Error('subscription is gone');
  };
  const { services, stop } = await startTestRuntime(
    createFakePhoneServices({ network: { subscribe: () => removeListener } }),
  );
  await stop();
  await expect(services.sqlite.deleteDatabase()).resolves.toBeUndefined();
});
