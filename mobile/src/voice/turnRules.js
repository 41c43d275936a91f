import { LIMITS } from '@roadlark/protocol';

const SHORT_PAUSE_MS = 800;
const PAUSE_MS_BY_SCENARIO = {
  question: SHORT_PAUSE_MS,
  live: SHORT_PAUSE_MS,
  roleplay: 1200,
  report: 4000,
  offer: 4000,
};
const MAX_UTTERANCE_LENGTH = LIMITS.turnTextLength - 1000;
const LIVE_UTTERANCE_LENGTH = 240;
const INSPECTED_TAIL_LENGTH = 120;

const CLOSING_PHRASE_PATTERN =
  /(^|[\s,.;:!?])((?:(?:okay|ok|so),? )?(?:(i['’]m done|i am done|that['’]s (?:all|it)|ich bin fertig|das war['’]?s|das ist alles)|done|fertig))[\s.!]*$/i;
/** "The repair is done" and "Die Halle wird im Mai fertig" are content, not the closing word. */
const PREDICATE_PATTERN =
  /(\b(is|are|was|were|be|been|not|almost|nearly|already|well|has|have|had|ist|sind|war|waren|nicht|fast|schon|noch|bald|bereits|jetzt|endlich)|['’](s|re|t|ve)|\b(get|gets|getting|wird|werden|wurde|wurden)( [^\s.,;:!?]+){0,3}|\b(ist|sind) (bis|seit|ab|erst)( [^\s.,;:!?]+){1,3})\s*$/i;

export const isDictation = (scenario) => scenario === 'report' || scenario === 'offer';

/** Returns the offset at which a closing "done" or "fertig" starts in `text`, or -1. */
function findClosingPhrase(text) {
  const tail = text.slice(-INSPECTED_TAIL_LENGTH);
  const match = CLOSING_PHRASE_PATTERN.exec(tail);
  if (!match) return -1;
  const [, separator, , sentence] = match;
  const offset = match.index + separator.length;
  return !sentence && PREDICATE_PATTERN.test(tail.slice(0, offset)) ? -1 : text.length - tail.length + offset;
}

/** Returns the text to submit: a dictation loses its closing phrase, unless that is all that was said. */
export function finalizeUtterance(text, scenario) {
  const offset = isDictation(scenario) ? findClosingPhrase(text) : -1;
  return offset > 0
    ? text
        .slice(0, offset)
        .trim()
        .replace(/[,;:]$/, '')
    : text;
}

/** Returns how long `text` must stay unchanged to end the turn. `isCommand(text)` recognises "save" and the like. */
export function getTurnTimeoutMs(text, { scenario, isCommand }) {
  const isComplete = isDictation(scenario) && (!text || findClosingPhrase(text) >= 0 || isCommand?.(text));
  return isComplete ? SHORT_PAUSE_MS : PAUSE_MS_BY_SCENARIO[scenario];
}

/**
 * Returns the offset up to which `text` must be submitted although the speaker has not paused, or 0: live hints
 * must not wait for the end of a monologue, and one turn has a length limit. The last words can still be revised.
 */
export function findOverflowOffset(text, scenario) {
  if (text.length < (scenario === 'live' ? LIVE_UTTERANCE_LENGTH : MAX_UTTERANCE_LENGTH)) return 0;
  const stableText = text.slice(0, Math.min(text.length - 20, MAX_UTTERANCE_LENGTH));
  const sentenceEnd = Math.max(...['. ', '? ', '! '].map((separator) => stableText.lastIndexOf(separator))) + 1;
  return sentenceEnd > stableText.length / 2 ? sentenceEnd : Math.max(0, stableText.lastIndexOf(' '));
}
