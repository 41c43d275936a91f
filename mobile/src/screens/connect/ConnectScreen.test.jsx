import { buildPairingUrl } from '@roadlark/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderDemoApp } from '../../../test/renderApp';

const SESSION = {
  id: 'workspace-1',
  name: 'Falkenried',
  currency: 'EUR',
  branding: { brandPrimary: null, brandLogoUrl: null },
  member: { id: 'member-1', name: 'Robin Falk' },
  capabilities: { languageModel: false, transcription: false, modelHosts: [] },
  sessionToken: 'session',
  refreshToken: 'refresh',
  expiresAt: '2100-01-01T00:00:00Z',
};

it('exchanges a code once when the camera reports it five times', async () => {
  const exchangeBodies = [];
  async function respondToRequest(url, { body }) {
    if (!url.endsWith('/session/exchange')) throw new TypeError('offline');
    exchangeBodies.push(JSON.parse(body));
    return { ok: true, status: 200, json: async () => SESSION };
  }
  const { camera } = await renderDemoApp({ fetch: respondToRequest, createSocket: () => ({ close() {} }) });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Connect company' }));
  await screen.findByLabelText('Camera view for the QR code');

  const raw = buildPairingUrl({ apiBase: 'https://sales.example/api/v1', code: 'single-use' });
  await act(async () => {
    for (let index = 0; index < 5; index += 1) camera.viewProps.onBarcodeScanned({ raw, data: 'display value' });
  });
  expect(await screen.findByText('Connect to sales.example?')).toBeOnTheScreen();
  expect(exchangeBodies).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));

  expect(await screen.findByText('Connected to Falkenried')).toBeOnTheScreen();
  expect(exchangeBodies).toEqual([{ code: 'single-use', deviceName: 'Test phone' }]);
  expect(screen.queryByText(/Code expired/)).toBeNull();
});
