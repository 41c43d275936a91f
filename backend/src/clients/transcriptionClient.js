import { RoadlarkError } from '@roadlark/protocol';
import { createModelServerSdk, describeRequestFailure } from './modelServer.js';

const BASE_TIMEOUT_MS = 30_000;

/**
 * Returns the client of the operator's speech-to-text server, or null when none is configured.
 * A request may take `baseTimeoutMs` plus the duration of its audio.
 */
export function createTranscriptionClient({ config, logger, baseTimeoutMs = BASE_TIMEOUT_MS }) {
  if (!config.transcription) return null;
  const { model } = config.transcription;
  const sdk = createModelServerSdk(config.transcription);

  return {
    /** Returns the text of the WAV `file`. Throws `TRANSCRIPTION_FAILED`, or `CANCELLED` when `signal` aborts. */
    async transcribeAudio(file, { lang, durationMs, signal }) {
      const timeoutMs = baseTimeoutMs + Math.ceil(durationMs);
      // The SDK's own timeout does not cover a stalled response body.
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await sdk.audio.transcriptions.create(
          { file, model, language: lang, response_format: 'json' },
          { signal: AbortSignal.any([signal, timeoutSignal]), timeout: timeoutMs },
        );
        // whisper.cpp reports errors with status 200.
        if (typeof response?.text !== 'string') throw new TypeError('the response has no text');
        return response.text.trim();
      } catch (error) {
        if (signal.aborted) throw new RoadlarkError('CANCELLED', 'the transcription was cancelled');
        const cause = timeoutSignal.aborted ? `timeout of ${timeoutMs} ms` : describeRequestFailure(error);
        logger.warn({ cause }, 'transcription failed');
        throw new RoadlarkError('TRANSCRIPTION_FAILED', 'the transcription server returned no transcript');
      }
    },
  };
}
