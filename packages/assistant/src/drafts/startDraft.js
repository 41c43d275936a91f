import { escapeMarkdown } from '../language/markdown.js';
import { addDictation } from './addDictation.js';
import { analyzeDictation } from './analyzeDictation.js';
import { createAnalysisOptions, createEmptyDraft } from './draftState.js';
import { refineWithModel } from './model/refineWithModel.js';
import { MESSAGES } from './replies/messages.js';
import { publishDraft } from './replies/publishDraft.js';

/** The phone keeps an unsaved draft when another one starts; the reply says so. */
export const describeUnsavedDraft = (draft, lang) =>
  draft && MESSAGES[lang].formatUnsavedNotice(escapeMarkdown(draft.record.title));

/** Drafts a new record of `type` from the text of `turn` and returns the reply. */
export async function startDraft(turn, { type, catalog, unsavedDraft }) {
  const dictation = analyzeDictation(turn.event.text, createAnalysisOptions(turn, catalog, type));
  const builtInDraft = addDictation(createEmptyDraft(turn, type, catalog), dictation, turn, catalog);
  const draft = turn.languageModel ? await refineWithModel(builtInDraft, dictation, turn, catalog) : builtInDraft;
  return publishDraft(draft, turn, { catalog, notice: describeUnsavedDraft(unsavedDraft, turn.event.lang) });
}
