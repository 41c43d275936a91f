import { expect, it } from 'vitest';
import { chooseVoiceInput } from './voiceInput';

it.each([
  [{}, 'handsFree', null, false],
  [{ hasTranscriptionServer: true, allowsOfflineDictation: true }, 'handsFree', null, false],
  [{ isLoudMode: true }, 'holdToTalk', 'loud', false],
  [{ permission: 'denied' }, 'handsFree', null, true],
  [{ recognition: 'unsupported' }, 'handsFree', null, true],
  [{ recognition: 'languageMissing', hasTranscriptionServer: true }, 'holdToTalk', 'server', false],
  [{ isOffline: true, isLoudMode: true }, 'holdToTalk', 'loud', true],
  [{ isOffline: true, allowsOfflineDictation: true }, 'holdToTalk', 'offline', false],
  [{ isOffline: true, allowsOfflineDictation: true, recognition: 'unsupported' }, 'handsFree', null, true],
])('for %j chooses %s (%s), greyed: %s', (facts, mode, holdReason, isUnavailable) => {
  expect(
    chooseVoiceInput({ permission: 'undetermined', recognition: 'available', isOffline: false, ...facts }),
  ).toEqual({
    mode,
    holdReason,
    isUnavailable,
  });
});
