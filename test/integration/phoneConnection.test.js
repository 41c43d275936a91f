import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { listTurns } from '../../mobile/src/db/repositories/conversationRepository.js';
import { api, remoteApi } from '../../mobile/src/redux/api.js';
import { selectGrantedConsents } from '../../mobile/src/redux/slices/consentSlice.js';
import { selectSessionId } from '../../mobile/src/redux/slices/conversationSlice.js';
import {
  selectHasSessionExpired,
  selectIsOffline,
  selectIsOnline,
  selectWorkspace,
} from '../../mobile/src/redux/slices/workspaceSlice.js';
import { startScriptedWorkspace } from '../fakes/scriptedWorkspace.js';
import { startTestRuntime } from '../support/phoneRuntime.js';

let server;
let runtime;

const pollValue = (getValue) => expect.poll(getValue, { timeout: 15_000 });
const waitForState = (selector) => pollValue(() => runtime.select(selector)).toBe(true);
const getSentTexts = () => server.events.map(({ text }) => text);

async function listOutcomes() {
  const turns = await listTurns(runtime.database, { sessionId: runtime.select(selectSessionId), limit: 10 });
  return turns.reverse().map(({ message, reply }) => reply?.text ?? message.errorCode ?? message.status);
}

async function goOffline() {
  server.dropConnections();
  await waitForState(selectIsOffline);
}

function goOnline() {
  server.isReachable = true;
  runtime.services.network.emit();
}

beforeEach(async () => {
  server = await startScriptedWorkspace();
  runtime = await startTestRuntime();
  await runtime.session.connect(server.link);
  runtime.consent.setConsent('salesData', true);
  await waitForState(selectIsOnline);
});

afterEach(() => server.stop());

describe('questions', () => {
  it('sends the required consents and returns the previous context', async () => {
    await runtime.conversation.sendText({ text: 'first' });
    await runtime.conversation.sendText({ text: 'second' });
    expect(server.events[1]).toMatchObject({
      consents: ['salesData'],
      context: { question: 'first' },
      timeZone: 'Europe/Berlin',
    });
    expect(await listOutcomes()).toEqual(['echo: first', 'echo: second']);
  });

  it('answers offline questions once and in order after a restart', async () => {
    await goOffline();
    expect(await runtime.conversation.sendText({ text: 'first' })).toMatchObject({ code: 'OFFLINE' });
    await runtime.conversation.sendText({ text: 'second' });
    const restartTime = new Date().toISOString();
    await runtime.stop();
    runtime = await startTestRuntime(runtime.services);
    expect(await listOutcomes()).toEqual(['OFFLINE', 'OFFLINE']);
    goOnline();
    await pollValue(listOutcomes).toEqual(['echo: first', 'echo: second']);
    expect(getSentTexts()).toEqual(['first', 'second']);
    expect(server.events[0].createdAt <= restartTime).toBe(true);
  });

  it('keeps the order when the connection returns while a later question is being prepared', async () => {
    await goOffline();
    await runtime.conversation.sendText({ text: 'first' });
    runtime.draft.findCurrentDraft = async () => {
      goOnline();
      await waitForState(selectIsOnline);
    };
    await runtime.conversation.sendText({ text: 'second' });
    await pollValue(getSentTexts).toHaveLength(2);
    expect(server.events).toMatchObject([{ text: 'first' }, { text: 'second', context: { question: 'first' } }]);
  });

  it('repeats a question whose socket dropped before the reply', async () => {
    const { createReply } = server;
    server.createReply = () => {
      server.dropConnections();
      return [];
    };
    await runtime.conversation.sendText({ text: 'first' });
    server.createReply = createReply;
    goOnline();
    await pollValue(listOutcomes).toEqual(['echo: first']);
  });

  it('fails a turn whose reply does not match the schema', async () => {
    server.createReply = () => [{ type: 'future_event' }, { type: 'assistant_done', text: 7 }];
    expect(await runtime.conversation.sendText({ text: 'first' })).toMatchObject({ code: 'INTERNAL_ERROR' });
  });

  it('drafts a typed report on the phone with the cached names while offline', async () => {
    await pollValue(() => runtime.vocabulary.suggestCustomers('falk')).toHaveLength(1);
    await goOffline();
    const reply = await runtime.conversation.sendText({ text: 'Visited Falkenried today.', scenario: 'report' });
    expect(reply.context.draft.record.customer).toBe('Falkenried Werkzeuge GmbH');
  });
});

it('refreshes a local list while a customer summary awaits the workspace', async () => {
  const { dispatch } = runtime.store;
  server.createReply = () => [];
  await dispatch(api.endpoints.listContacts.initiate());
  dispatch(remoteApi.endpoints.getSalesSummary.initiate({ customer: 'Falkenried', ownerKey: 'workspace-1:member-1' }));
  await pollValue(getSentTexts).toHaveLength(1);
  await runtime.contacts.saveContact('roos', { name: 'Ilka Roos' });
  await pollValue(() => runtime.select(api.endpoints.listContacts.select()).data).toHaveLength(1);
});

describe('consent', () => {
  it('checks a queued question again when it is sent', async () => {
    await goOffline();
    await runtime.conversation.sendText({ text: 'first' });
    runtime.consent.setConsent('salesData', false);
    goOnline();
    await pollValue(listOutcomes).toEqual(['CONSENT_REQUIRED']);
    expect(server.events).toEqual([]);
  });

  it('cancels the running turn on withdrawal', async () => {
    server.createReply = () => [];
    const pendingReply = runtime.conversation.sendText({ text: 'first' });
    await pollValue(getSentTexts).toEqual(['first']);
    runtime.consent.setConsent('salesData', false);
    expect(await pendingReply).toMatchObject({ code: 'CONSENT_REQUIRED' });
    await pollValue(() => server.events[1]).toMatchObject({ type: 'cancel', replyTo: server.events[0].id });
  });

  it('asks again when a new host runs the models', async () => {
    server.modelHosts = ['models.example'];
    server.pushEvent({ type: 'workspace_updated', workspace: server.getProfile() });
    await pollValue(() => runtime.select(selectGrantedConsents)).toEqual([]);
  });
});

describe('session', () => {
  it('shares one refresh between the socket and concurrent requests', async () => {
    server.expireSession();
    await Promise.all([1, 2, 3].map(() => runtime.session.request('GET', '/vocabulary')));
    await runtime.conversation.sendText({ text: 'first' });
    await pollValue(listOutcomes).toEqual(['echo: first']);
    expect(server.refreshCount).toBe(1);
    expect(await runtime.services.tokenStore.read()).toMatchObject({ refreshToken: 'refresh-2' });
  });

  it('treats a refresh that fails with status 503 as offline', async () => {
    server.refreshStatus = 503;
    server.expireSession();
    await waitForState(selectIsOffline);
    server.refreshStatus = 200;
    goOnline();
    await waitForState(selectIsOnline);
    expect(runtime.select(selectHasSessionExpired)).toBe(false);
  });

  it('never answers a queued company question from demo data after a refused refresh', async () => {
    await goOffline();
    await runtime.conversation.sendText({ text: 'Revenue by region?' });
    server.refreshStatus = 401;
    server.expireSession();
    goOnline();
    await waitForState(selectHasSessionExpired);
    await pollValue(listOutcomes).toEqual(['NOT_CONNECTED']);
    const { speechText } = await runtime.conversation.sendText({ text: 'Revenue by region?' });
    expect(speechText).toMatch(/^This is demo data/);
  });

  it('removes tokens, branding, names and context on disconnect', async () => {
    await runtime.conversation.sendText({ text: 'first' });
    await runtime.session.disconnect();
    expect(await runtime.services.tokenStore.read()).toBeNull();
    expect(runtime.select(selectWorkspace)).toBeNull();
    expect(await runtime.vocabulary.suggestCustomers('')).toEqual([]);
    await runtime.session.connect(server.link);
    await runtime.conversation.sendText({ text: 'second' });
    expect(server.events.at(-1).text).toBe('second');
    expect(server.events.at(-1).context.question).toBeUndefined();
  });
});
