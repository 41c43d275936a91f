import { omitPunctuation, skipPhrases } from '../text/tokenLists.js';
import { tokenizeDictation } from '../text/tokenizeDictation.js';
import { VOCABULARIES } from '../vocabulary/index.js';

const MAX_COMMAND_LENGTH = 100;

/** Returns the key of the phrase set that matches all of `tokens` but the `ignoredSets` around it. */
function matchWhole(phraseSetsByKey, tokens, ignoredSets) {
  for (let startIndex = skipPhrases(tokens, 0, ignoredSets); startIndex >= 0; startIndex -= 1) {
    for (const [key, phraseSet] of Object.entries(phraseSetsByKey)) {
      const endIndex = phraseSet.matchAt(tokens, startIndex);
      if (endIndex && skipPhrases(tokens, endIndex, ignoredSets) === tokens.length) return key;
    }
  }
  return null;
}

/**
 * Returns the `{ name, scenario? }` of the command that is the whole of `text`, in either language, or null.
 * The names are `save`, `saveWithoutTasks`, `discard`, `readBack`, `switchScenario`, `confirm`, `reject` and `finish`.
 */
export function readCommand(text, lang) {
  if (text.length > MAX_COMMAND_LENGTH) return null;
  const tokens = omitPunctuation(tokenizeDictation(text, lang).tokens);
  if (tokens.length === 0) return { name: 'finish' };
  for (const { commands, scenarioSwitches, courtesyWords, confirmations, rejections, completions } of Object.values(
    VOCABULARIES,
  )) {
    const ignoredSets = [courtesyWords, confirmations, completions];
    const name =
      matchWhole(commands, tokens, ignoredSets) ??
      matchWhole({ discard: commands.discard }, tokens, [...ignoredSets, rejections]);
    const scenario = matchWhole(scenarioSwitches, tokens, ignoredSets);
    const answer =
      matchWhole({ reject: rejections, finish: completions }, tokens, [courtesyWords]) ??
      matchWhole({ confirm: confirmations }, tokens, ignoredSets);
    if (name || scenario || answer) return { name: name ?? (scenario ? 'switchScenario' : answer), scenario };
  }
  return null;
}

/** Returns whether the whole of `text` is a command or a bare yes or no, so that no more words need be awaited. */
export const isDraftCommand = (text, { lang }) => !['finish', undefined].includes(readCommand(text, lang)?.name);
