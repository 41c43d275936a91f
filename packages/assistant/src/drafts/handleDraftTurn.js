import { addDictation } from './addDictation.js';
import { analyzeDictation } from './analyzeDictation.js';
import { readCommand } from './commands/readCommand.js';
import { selectCustomerToken } from './customers/markCustomers.js';
import { RANKS } from './customers/rankMentions.js';
import { createAnalysisOptions, getDraftCatalog, readDraft } from './draftState.js';
import { UNCLEAR_EDIT, applyEdit } from './edits/applyEdit.js';
import { readAddition } from './edits/readAddition.js';
import { createDraftReply, createReply } from './replies/describeDraft.js';
import { MESSAGES } from './replies/messages.js';
import { publishDraft } from './replies/publishDraft.js';
import { startDraft } from './startDraft.js';

/** A dictation that opens with another customer is the next visit, not more about the open one. */
function opensWithOtherCustomer({ tokens, clauses }, { customer }) {
  const token = selectCustomerToken(tokens);
  const isOther =
    customer && token?.rank >= RANKS.introduced && token.name !== customer && !token.candidates.includes(customer);
  return isOther && clauses[0].tokens.includes(token) && clauses[0].subject !== 'other' && !clauses[0].isProspective;
}

/** Starts a draft of the turn's scenario, or corrects or extends the open one. */
export async function handleDraftTurn(turn) {
  const { text, lang, scenario: type } = turn.event;
  const messages = MESSAGES[lang];
  const draft = readDraft(turn);
  const catalog = await getDraftCatalog(turn);
  const answer = readCommand(text, lang)?.name;
  if (!draft) return answer ? createReply([messages.scenarioPrompts[type]]) : startDraft(turn, { type, catalog });

  const addition = readAddition(text, lang);
  const editedDraft = addition ? null : applyEdit(draft, turn, { catalog, answer });
  if (editedDraft === UNCLEAR_EDIT) return { ...createReply([messages.askWhichValue]), outcome: 'clarify' };
  if (editedDraft) return publishDraft(editedDraft, turn, { catalog, notice: messages.updated });
  if (answer)
    return createDraftReply(
      answer === 'reject' ? { ...draft, customerChoices: [], priceChoices: [] } : draft,
      turn,
      [],
    );

  const dictation = analyzeDictation(addition ?? text, createAnalysisOptions(turn, catalog, type));
  const isNextRecord =
    draft.record.type !== type || (!addition && (draft.isSuspended || opensWithOtherCustomer(dictation, draft.record)));
  if (isNextRecord) return startDraft(turn, { type, catalog, unsavedDraft: draft });
  return publishDraft(addDictation(draft, dictation, turn, catalog), turn, { catalog, notice: messages.updated });
}
