import { getRequiredConsents } from '@roadlark/protocol';
import * as repository from '../db/repositories/recordingRepository';
import { createSerialQueue } from '../domain/serialQueue';
import { selectConsentDecisions } from '../redux/slices/consentSlice';
import { selectHasSessionExpired, selectOwnerKey } from '../redux/slices/workspaceSlice';

const READ_BATCH_SIZE = 50;
const REQUIRED_CONSENTS = getRequiredConsents({ type: 'audio_chunk', scenario: 'report' });

/** A consent that only lacks a new recipient is not withdrawn: the recording waits until the user has decided. */
const selectIsConsentWithdrawn = (state) =>
  REQUIRED_CONSENTS.some((category) => selectConsentDecisions(state)[category]?.granted === false);

/** Keeps the audio of each utterance in SQLite until its transcript is stored. */
export function createRecordingStore({ database, select, observe, invalidateTags, reportError }) {
  // Holds a promise for each unfinished recording. It resolves after the next write, or when the recording ends.
  const changesByMessageId = new Map();

  /** Returns `{ appendChunk, finishRecording, completion }`. `completion` resolves at the end or on a failed write. */
  function startRecording(messageId) {
    const enqueueJob = createSerialQueue();
    const unwrittenChunks = [];
    let chunkCount = 0;
    let resolveChange;
    let resolveCompletion;
    const completion = new Promise((resolve) => (resolveCompletion = resolve));

    function signalChange() {
      resolveChange?.();
      changesByMessageId.set(messageId, new Promise((resolve) => (resolveChange = resolve)));
    }

    function endRecording() {
      changesByMessageId.delete(messageId);
      resolveChange();
      resolveCompletion();
    }

    async function writeChunks() {
      if (unwrittenChunks.length === 0 || !changesByMessageId.has(messageId)) return;
      try {
        await repository.insertAudioChunks(database, messageId, unwrittenChunks.splice(0));
        signalChange();
      } catch (error) {
        endRecording();
        reportError(error);
      }
    }

    function appendChunk({ sampleRate, audioBase64 }) {
      unwrittenChunks.push({ chunkIndex: chunkCount++, sampleRate, audioBase64 });
      enqueueJob(writeChunks);
    }

    signalChange();
    return { appendChunk, completion, finishRecording: () => enqueueJob(endRecording) };
  }

  /** Returns `readChunk()`, which resolves with the next chunk as soon as it is stored, then with an empty final one. */
  function createChunkReader(messageId) {
    let chunks = [];
    let previousChunk = { chunkIndex: -1 };
    return async function readChunk() {
      const startIndex = previousChunk.chunkIndex + 1;
      const nextChange = changesByMessageId.get(messageId);
      if (chunks.length === 0)
        chunks = await repository.listAudioChunks(database, messageId, { startIndex, limit: READ_BATCH_SIZE });
      if (chunks.length > 0) return (previousChunk = { ...chunks.shift(), isFinal: false });
      return (
        nextChange?.then(readChunk) ?? { ...previousChunk, chunkIndex: startIndex, audioBase64: '', isFinal: true }
      );
    };
  }

  function discardRecordings(keptOwnerKey) {
    repository.deleteRecordings(database, { keptOwnerKey }).then(() => invalidateTags(['Message']), reportError);
  }

  function startModule() {
    const applyWithdrawal = () => select(selectIsConsentWithdrawn) && discardRecordings();
    applyWithdrawal();
    return [
      observe(selectIsConsentWithdrawn, applyWithdrawal),
      // The user did not choose an expiry, so the recording waits for the same member to connect again.
      observe(selectOwnerKey, (ownerKey) => !select(selectHasSessionExpired) && discardRecordings(ownerKey)),
    ];
  }

  return {
    startModule,
    startRecording,
    createChunkReader,
    countRecordings: () => repository.countRecordings(database),
  };
}
