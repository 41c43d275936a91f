import { createHash } from 'node:crypto';
import { LIMITS } from '@roadlark/protocol';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createAudioChunks, createTone } from '../../../../test/support/audio.js';
import { createUtteranceReceiver } from './utteranceReceiver.js';

const SPEECH = createTone({ durationMs: 500 });
const NOISE = Int16Array.from(createHash('shake256', { outputLength: 32_000 }).digest(), (byte) => (byte - 128) * 20);

function createReceiver(text = 'Top customers') {
  const transcribeAudio = vi.fn(async () => text);
  const receiver = createUtteranceReceiver({ clients: { transcription: { transcribeAudio } } });
  const receiveChunks = (chunks) => chunks.map(receiver.addChunk).at(-1).transcribeAudio({});
  return { receiver, receiveChunks, transcribeAudio };
}

afterEach(() => vi.useRealTimers());

describe('audio', () => {
  it.each([8000, 16_000, 44_100, 96_000])(
    'turns %i Hz chunks into a 16 kHz mono WAV of the same sound',
    async (sampleRate) => {
      const { receiveChunks, transcribeAudio } = createReceiver();
      await receiveChunks(createAudioChunks(createTone({ durationMs: 500, sampleRate }), { sampleRate }));
      const wav = Buffer.from(await transcribeAudio.mock.calls[0][0].arrayBuffer());
      expect(wav.toString('hex', 0, 44)).toBe(
        '52494646a43e000057415645666d74201000000001000100803e0000007d00000200100064617461803e0000',
      );
      const errors = SPEECH.map((sample, index) => Math.abs(sample - wav.readInt16LE(44 + index * 2)));
      expect(Math.max(...errors)).toBeLessThanOrEqual(sampleRate === 16_000 ? 0 : 700);
    },
  );

  it.each([
    ['no samples', new Int16Array(0)],
    ['digital silence', new Int16Array(16_000)],
    ['a constant offset', new Int16Array(16_000).fill(900)],
    ['a faint hum', createTone({ durationMs: 1000, amplitude: 40 })],
    ['steady loud noise', NOISE],
    ['a click', createTone({ durationMs: 50 })],
  ])('returns no text and asks no server for %s', async (_name, samples) => {
    const { receiveChunks, transcribeAudio } = createReceiver();
    expect(await receiveChunks(createAudioChunks(samples))).toBe('');
    expect(transcribeAudio).not.toHaveBeenCalled();
  });

  it('transcribes noise in which one syllable stands out', async () => {
    const samples = NOISE.map((sample, index) => (index > 8000 && index < 12_000 ? sample * 1.5 : sample));
    expect(await createReceiver().receiveChunks(createAudioChunks(samples))).toBe('Top customers');
  });

  it.each([
    ['[BLANK_AUDIO]', ''],
    ['(engine revving)\n (wind blowing)', ''],
    ['* Musik *', ''],
    ['Untertitelung des ZDF, 2020', ''],
    ['Thanks for watching!', ''],
    ['...', ''],
    ['[Motor] Umsatz\n nach Region', 'Umsatz nach Region'],
    ['Offer 3 * 20 * 5 crates (returnable)', 'Offer 3 * 20 * 5 crates (returnable)'],
  ])('reduces the recognised text %j to %j', async (text, expectedText) => {
    expect(await createReceiver(text).receiveChunks(createAudioChunks(SPEECH))).toBe(expectedText);
  });
});

describe('refusals', () => {
  const [first, second, third] = createAudioChunks(SPEECH);

  it.each([
    [[second], 'chunkIndex must be 0; received 1'],
    [[first, first], 'chunkIndex must be 1; received 0'],
    [[first, third], 'chunkIndex must be 1; received 2'],
    [[first, { ...second, sampleRate: 8000 }], 'sampleRate must stay 16000; received 8000'],
    [[{ ...first, audioBase64: 'AAAA', isFinal: true }], 'audioBase64 must hold 16-bit samples; received 3 bytes'],
    [['a', 'b', 'c'].map((id) => ({ ...first, id })), 'at most 2 unfinished utterances'],
  ])('refuses invalid chunk sequence %#', (chunks, expectedMessage) => {
    expect(() => createReceiver().receiveChunks(chunks)).toThrow(expectedMessage);
  });

  it.each([
    [8000, 60, 'at most 600 seconds'],
    [96_000, 163, 'at most 26214400 bytes'],
  ])('at %i Hz accepts %i chunks of 160,000 bytes and no more', (sampleRate, chunkCount, expectedMessage) => {
    const { receiver } = createReceiver();
    const chunk = { ...first, sampleRate, audioBase64: Buffer.alloc(160_000).toString('base64') };
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) receiver.addChunk({ ...chunk, chunkIndex });
    expect(() => receiver.addChunk({ ...chunk, chunkIndex: chunkCount })).toThrow(expectedMessage);
  });

  it('drops the audio of an utterance that is never finished', () => {
    vi.useFakeTimers();
    const { receiver } = createReceiver();
    receiver.addChunk(first);
    vi.advanceTimersByTime(60_000);
    expect(() => receiver.addChunk(second)).toThrow('chunkIndex must be 0');
  });

  it('bounds the untranscribed audio of a socket and of the process until it is released', () => {
    const dependencies = { clients: { transcription: {} } };
    const audioBase64 = Buffer.alloc(LIMITS.utteranceBytes / 2).toString('base64');
    const addUtterance = (receiver) => receiver.addChunk({ ...first, audioBase64, isFinal: true });
    const receiver = createUtteranceReceiver(dependencies);
    const [utterance] = Array.from({ length: 3 }, () => addUtterance(receiver));
    expect(() => addUtterance(receiver)).toThrow('a socket can buffer at most 78643200 bytes');

    const addOnNewSocket = () => addUtterance(createUtteranceReceiver(dependencies));
    for (let index = 0; index < 17; index += 1) addOnNewSocket();
    expect(addOnNewSocket).toThrow('a process can buffer at most 524288000 bytes');

    utterance.releaseAudio();
    expect(addUtterance(receiver)).not.toBeNull();
  });

  it('refuses audio without a transcription server', () => {
    const receiver = createUtteranceReceiver({ clients: { transcription: null } });
    expect(() => receiver.addChunk(first)).toThrow('TRANSCRIPTION_BASE_URL is not set');
  });
});
