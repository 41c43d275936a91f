import { RoadlarkError } from '@roadlark/protocol';
import { deleteRecordings, setDraftId, storeTranscript } from '../db/repositories/recordingRepository';
import { fitsInFrame } from './assistantClient';
import { isDelayedRecording, loadTurnInput, sendMessageEvent } from './turnInput';

const DISCARDING_ERROR_CODES = ['NO_SPEECH', 'CANCELLED'];

async function requestTranscript(runtime, recording, options) {
  const readChunk = runtime.recordings.createChunkReader(recording.id);
  const firstChunk = await readChunk();
  if (firstChunk.isFinal) throw new RoadlarkError('NO_SPEECH', `recording ${recording.id} has no audio`);
  let sentContext;

  async function readNextChunk() {
    const chunk = await readChunk();
    if (!chunk.isFinal) return chunk;
    const { context } = await loadTurnInput(runtime, recording);
    // An oversized final frame would make the server drop the audio instead of transcribing it.
    if (fitsInFrame({ ...recording, context })) sentContext = context;
    return { ...chunk, context: sentContext };
  }

  return new Promise((resolve, reject) => {
    const onEvent = ({ type, text }) => type === 'transcript' && resolve({ text, sentContext, pendingEvents });
    const fields = { ...firstChunk, type: 'audio_chunk' };
    const pendingEvents = sendMessageEvent(runtime, recording, fields, { ...options, readNextChunk, onEvent });
    pendingEvents.then((events) => reject(new RoadlarkError(events.at(-1).code, events.at(-1).message)));
  });
}

/** A kept recording is bound to the open draft, so that its words never go into one that the user starts meanwhile. */
async function handleFailedUpload({ database, draft }, recording, errorCode) {
  if (DISCARDING_ERROR_CODES.includes(errorCode)) {
    await deleteRecordings(database, { messageId: recording.id });
  } else if (!isDelayedRecording(recording)) {
    const currentDraft = await draft.findCurrentDraft(recording.ownerKey);
    await setDraftId(database, recording.id, currentDraft?.record.id ?? '');
  }
}

/**
 * Sends `recording` as `audio_chunk` events, from its start and while it grows, and stores the transcript as its text.
 * Resolves with the updated `message`, the `sentContext` and the turn's `pendingEvents`; rejects without a transcript.
 */
export async function transcribeRecording(runtime, recording, options) {
  const { text, ...audioTurn } = await requestTranscript(runtime, recording, options).catch(async (error) => {
    await handleFailedUpload(runtime, recording, error.code);
    throw error;
  });
  const message = await storeTranscript(runtime.database, recording.id, text);
  if (!message) throw new RoadlarkError('CANCELLED', `recording ${recording.id} was deleted`);
  runtime.invalidateTags(['Message']);
  return { ...audioTurn, message };
}
