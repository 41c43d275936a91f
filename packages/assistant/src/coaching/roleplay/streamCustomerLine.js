import { escapeMarkdown } from '../../language/markdown.js';
import { foldText } from '../../language/tokens.js';
import { roleplayCustomerPrompt } from '../../prompts/roleplayCustomer.js';
import { computeWordCoverage } from '../generatedText.js';
import { isBrokenText } from '../isBrokenText.js';

const MAX_GENERATED_LENGTH = 400;
const MIN_DISCLOSURE_COVERAGE = 0.5;
// A customer may repeat a few words as a question: "Ten percent?"
const MIN_ECHO_LENGTH = 30;

const repeatsLearner = (sentence, learnerText) =>
  sentence.length >= MIN_ECHO_LENGTH && foldText(learnerText).includes(foldText(sentence).slice(0, -1));

/**
 * Streams the model's wording of `scriptedLine` one whole sentence at a time, so that no broken or repeated
 * sentence is spoken. Returns the text that was emitted, which ends with `scriptedLine` if the model failed.
 * Nothing after a broken sentence is used.
 */
export async function streamCustomerLine({ event, languageModel, signal, emitEvent }, input, isUnused) {
  let emittedText = '';
  let pendingText = '';
  let isBroken = false;
  const [{ content: instructions }] = roleplayCustomerPrompt.buildMessages({
    ...input,
    lang: event.lang,
    scriptedLine: '',
  });
  function emitText(text) {
    const delta = emittedText ? ` ${text}` : text;
    emittedText += delta;
    emitEvent({ type: 'assistant_delta', text: escapeMarkdown(delta) });
  }
  function emitSentence(rawSentence) {
    const sentence = rawSentence
      .replace(/["“”„]/g, '')
      .replace(/\s+/g, ' ')
      .trim();
    isBroken ||= isBrokenText(sentence, event.lang, instructions) || repeatsLearner(sentence, input.text);
    const isNew = isUnused(sentence) && !emittedText.includes(sentence);
    if (!isBroken && isNew && emittedText.length + sentence.length < MAX_GENERATED_LENGTH) emitText(sentence);
  }
  function handleText(text) {
    const sentences = (pendingText + text).replace(/([.!?])\s+/g, '$1\n').split('\n');
    pendingText = sentences.pop();
    sentences.forEach(emitSentence);
  }

  const options = { signal, onText: handleText };
  const generatedText = await languageModel.streamText(roleplayCustomerPrompt, { ...input, lang: event.lang }, options);
  if (generatedText) emitSentence(pendingText);
  // The score counts a concern or an objection as said, so the learner must really hear it.
  const isIncomplete =
    input.isDisclosure && computeWordCoverage(input.scriptedLine, emittedText, event.lang) < MIN_DISCLOSURE_COVERAGE;
  if (!generatedText || !emittedText || isBroken || isIncomplete) emitText(input.scriptedLine);
  return emittedText;
}
