import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeVoiceServices } from '../../../../test/fakes/voiceServices';
import { renderDemoApp } from '../../../test/renderApp';

async function renderWithVoice(settings) {
  const fakes = createFakeVoiceServices(settings);
  return { ...fakes, services: await renderDemoApp({ voice: fakes.services }) };
}

async function allowVoiceConsents() {
  for (const name of [/^Allow: (Audio|Voice)/, /^Allow: Sales/])
    fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

it('lets a screen reader start and end a loud-mode recording with two activations', async () => {
  const { microphone } = await renderWithVoice();
  const activateButton = () =>
    fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
  fireEvent.press(screen.getByRole('switch', { name: 'Loud mode' }));
  activateButton();
  await allowVoiceConsents();
  expect(microphone.startOptions).toEqual([]);

  activateButton();
  await screen.findByText('Listening');
  act(() => microphone.hear('Revenue by region'));
  activateButton();
  expect(microphone.isOpen()).toBe(false);
  expect(await screen.findByTestId('user-message')).toHaveTextContent('Revenue by region');
});

it('greys the microphone when access is denied and leads to the system settings', async () => {
  const { services, microphone } = await renderWithVoice({ permission: 'denied' });
  const openSettings = jest.spyOn(services.linking, 'openSettings');
  fireEvent.press(await screen.findByRole('button', { name: /^Voice is unavailable/ }));
  await allowVoiceConsents();
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect([openSettings.mock.calls.length, microphone.startOptions]).toEqual([1, []]);
});

it('downloads a missing language on Android', async () => {
  const { microphone } = await renderWithVoice({ platform: 'android13', installedLocales: [] });
  fireEvent.press(await screen.findByRole('button', { name: /^Voice is unavailable/ }));
  await allowVoiceConsents();
  microphone.installedLocales.push('en-US');
  fireEvent.press(await screen.findByRole('button', { name: 'Download English' }));
  expect(await screen.findByRole('button', { name: 'Talk to the assistant' })).toBeOnTheScreen();
  expect(microphone.requestedDownloads).toEqual(['en-US']);
});
