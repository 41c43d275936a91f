import { buildPairingUrl } from '@roadlark/protocol';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderDemoApp } from '../../test/renderApp';
import { insertUserMessage, updateMessageStatus } from '../db/repositories/conversationRepository';
import { selectSessionId, setIsDrafting } from '../redux/slices/conversationSlice';
import { clearWorkspace } from '../redux/slices/workspaceSlice';
import { createRuntime } from './createRuntime';

jest.mock('./createRuntime', () => ({ createRuntime: jest.fn(jest.requireActual('./createRuntime').createRuntime) }));

let runtime;

const queryButton = (name) => screen.queryByRole('button', { name });

beforeEach(async () => {
  await renderDemoApp();
  runtime = await createRuntime.mock.results.at(-1).value;
});

it('lets the user dismiss the banner of an expired session', async () => {
  await act(async () => runtime.store.dispatch(clearWorkspace({ hasSessionExpired: true })));
  expect(queryButton('Connect again')).toBeOnTheScreen();
  fireEvent.press(queryButton('Stay in demo mode'));
  expect(queryButton('Connect again')).toBeNull();
});

it('offers to repeat a failed question, but not one of a workspace that is gone', async () => {
  const fields = { sessionId: runtime.select(selectSessionId), scenario: 'question', lang: 'en', createdAt: '' };
  for (const ownerKey of [null, 'workspace:member']) {
    const id = `question of ${ownerKey}`;
    await insertUserMessage(runtime.database, { ...fields, id, text: id, ownerKey });
    await updateMessageStatus(runtime.database, id, 'failed', 'TIMEOUT');
  }
  await act(async () => runtime.invalidateTags(['Message']));
  await waitFor(() => expect(screen.getAllByText(/^question of/)).toHaveLength(2));
  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});

it('disables Edit while a dictated turn is about to change the draft', async () => {
  await act(async () => {
    runtime.consent.setConsent('salesData', true);
    await runtime.conversation.sendText({ text: 'I was at Brightmoor Bakery today.', scenario: 'report' });
  });
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeEnabled();
  await act(async () => runtime.store.dispatch(setIsDrafting(true)));
  expect(queryButton('Edit')).toBeDisabled();
});

it('handles a pairing link again after another confirmation has replaced its question', async () => {
  const url = buildPairingUrl({ apiBase: 'https://sales.example/api/v1', code: 'single-use' });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  const deleteRow = await screen.findByText('Delete all local data');
  await act(async () => runtime.services.linking.emit(url));
  await screen.findByText('Connect to sales.example?');
  fireEvent.press(deleteRow);
  await screen.findByText('Delete all local data?');
  await act(async () => runtime.services.linking.emit(url));
  expect(await screen.findByText('Connect to sales.example?')).toBeOnTheScreen();
});
