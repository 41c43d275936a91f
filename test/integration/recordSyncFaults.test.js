import { pickRecordContent } from '@roadlark/protocol';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { listOwnRecords } from '../../backend/src/services/records/recordQueries.js';
import { activities, records } from '../../mobile/src/db/tables/records.js';
import { createRecord, deleteRecord, updateRecord } from '../../mobile/src/records/recordActions.js';
import { createTestWorkspace } from '../support/accounts.js';
import { createOffsetClock, startTestBackend } from '../support/backend.js';
import { startTestRuntime } from '../support/phoneRuntime.js';
import { createErrorResponse, dropRequest, dropResponse, startRecordPhone } from '../support/recordPhone.js';
import { buildOffer, buildReport } from '../support/records.js';

const SEED = Number(process.env.FAULT_SEED ?? 20_270_316);
const OPERATION_COUNT = 500;
const TOKEN_EXPIRY_MS = 25 * 3_600_000;

const chooseByWeight = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
const drawSamples = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });

const STEPS = drawSamples(
  fc.record({
    operation: chooseByWeight({ create: 4, edit: 4, delete: 2 }),
    // Recent records are preferred, because their previous change is often still unacknowledged.
    recencyIndex: fc.oneof(fc.nat(1), fc.nat(1000)),
    interruption: chooseByWeight({ none: 8, completeSync: 8, restart: 2, expireToken: 1, refresh: 1 }),
  }),
  OPERATION_COUNT,
);
const FAULT_NAMES = drawSamples(
  chooseByWeight({
    none: 12,
    dropRequest: 1,
    dropResponse: 2,
    delayRequest: 1,
    failBeforeCommit: 1,
    failAfterCommit: 1,
  }),
  5000,
);

const backendClock = createOffsetClock();
let backend;

beforeAll(async () => {
  backend = await startTestBackend({ clock: backendClock });
});
afterAll(() => backend.stop());

function createFaultyNetwork() {
  const delayedRequests = [];
  const observedFaults = new Set();
  let requestCount = 0;
  const faults = {
    dropRequest,
    dropResponse,
    async none(sendRequest) {
      const response = await sendRequest();
      if (response.status === 401) observedFaults.add('expiredToken');
      return response;
    },
    // The phone sees a failure, and the request reaches the backend after later ones.
    async delayRequest(sendRequest) {
      if (delayedRequests.push(sendRequest) > 1) await delayedRequests.shift()();
      return dropRequest();
    },
    failBeforeCommit: () => createErrorResponse(500, 'INTERNAL_ERROR'),
    failAfterCommit: (sendRequest) => sendRequest().then(() => new Response('Bad Gateway', { status: 502 })),
  };
  function interceptRequest(sendRequest) {
    const faultName = FAULT_NAMES[requestCount++ % FAULT_NAMES.length];
    observedFaults.add(faultName);
    return faults[faultName](sendRequest);
  }
  return { interceptRequest, delayedRequests, observedFaults };
}

async function applyOperation(phone, expectedRecords, { operation, recencyIndex }, stepIndex) {
  const id = [...expectedRecords.keys()].at(-1 - (recencyIndex % expectedRecords.size));
  const fields = { title: `Step ${stepIndex}`, body: `Text of step ${stepIndex}` };
  if (operation === 'create' || !id) {
    const record = (stepIndex % 3 === 0 ? buildOffer : buildReport)(fields);
    expectedRecords.set(record.id, pickRecordContent(record));
    await createRecord(phone, record);
  } else if (operation === 'edit') {
    Object.assign(expectedRecords.get(id), fields);
    await updateRecord(phone, { id }, fields);
  } else {
    expectedRecords.delete(id);
    await deleteRecord(phone, id);
  }
}

async function listFiledRecords(member, cursor) {
  const { items, nextCursor } = await listOwnRecords(backend.dependencies, member, cursor);
  return nextCursor ? [...items, ...(await listFiledRecords(member, nextCursor))] : items;
}

const indexById = (rows, pickFields) => new Map(rows.map((row) => [row.id, pickFields(row)]));
const pickSyncFields = ({ remoteId, revision, status }) => ({ remoteId, revision, status });

it(
  `ends ${OPERATION_COUNT} changes under network faults, token expiry and restarts with phone and backend equal`,
  { timeout: 180_000 },
  async () => {
    const { admin } = await createTestWorkspace(backend);
    const network = createFaultyNetwork();
    const expectedRecords = new Map();
    let phone = await startRecordPhone(backend, admin);
    const { services } = phone;
    services.interceptRequest = network.interceptRequest;

    for (const [stepIndex, step] of STEPS.entries()) {
      await applyOperation(phone, expectedRecords, step, stepIndex);
      // Lets the upload start, so that the interruption and the next change meet it in flight.
      await new Promise(setImmediate);
      if (step.interruption === 'completeSync') await phone.recordSync.retryNow();
      if (step.interruption === 'refresh') phone.recordSync.refreshRecords();
      if (step.interruption === 'expireToken') backendClock.advance(TOKEN_EXPIRY_MS);
      if (step.interruption === 'restart') phone = await phone.stop().then(() => startTestRuntime(services));
    }
    services.interceptRequest = null;
    await phone.recordSync.retryNow();
    for (const sendRequest of network.delayedRequests) await sendRequest();

    const phoneRecords = await phone.database.select().from(records);
    const filedRecords = await listFiledRecords(admin);
    expect(network.observedFaults).toEqual(new Set([...FAULT_NAMES, 'expiredToken']));
    expect(await phone.recordSync.countUnsentRecords()).toBe(0);
    expect(filedRecords).toHaveLength(expectedRecords.size);
    expect(indexById(filedRecords, pickRecordContent)).toEqual(expectedRecords);
    expect(indexById(phoneRecords, pickRecordContent)).toEqual(expectedRecords);
    expect(indexById(phoneRecords, pickSyncFields)).toEqual(indexById(filedRecords, pickSyncFields));
    const reportCount = phoneRecords.filter(({ type }) => type === 'report').length;
    expect(await phone.database.$count(activities)).toBe(phoneRecords.length + reportCount);
  },
);
