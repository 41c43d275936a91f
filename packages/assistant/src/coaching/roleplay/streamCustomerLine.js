import { escapeMarkdown } from '../../language/markdown.js';
import { roleplayCustomerPrompt } from '../../prompts/roleplayCustomer.js';
import { computeWordCoverage } from '../generatedText.js';

const MAX_GENERATED_LENGTH = 400;
const MIN_DISCLOSURE_COVERAGE = 0.5;

/**
 * Streams the model's wording of `scriptedLine` one whole sentence at a time, so that no broken or repeated
 * sentence is spoken. Returns the text that was emitted, which ends with `scriptedLine` if the model failed.
 */
export async function streamCustomerLine({ event, languageModel, signal, emitEvent }, input, isUnused) {
  let emittedText = '';
  let pendingText = '';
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
    const isNew = isUnused(sentence) && !emittedText.includes(sentence);
    if (isNew && emittedText.length + sentence.length < MAX_GENERATED_LENGTH) emitText(sentence);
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
  if (!generatedText || !emittedText || isIncomplete) emitText(input.scriptedLine);
  return emittedText;
}
