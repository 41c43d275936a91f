import { analyzeDictation } from '../analyzeDictation.js';
import { createAnalysisOptions, getDraftCatalog, readDraft } from '../draftState.js';
import { createDraftReply, createReply, describeDraft } from '../replies/describeDraft.js';
import { MESSAGES } from '../replies/messages.js';
import { describeUnsavedDraft, startDraft } from '../startDraft.js';
import { isDueDay } from '../tasks/dueTimes.js';
import { isPunctuation, skipPhrases } from '../text/tokenLists.js';
import { tokenizeDictation } from '../text/tokenizeDictation.js';
import { VOCABULARIES, matchKey } from '../vocabulary/index.js';
import { handleReminder } from './handleReminder.js';
import { readCommand } from './readCommand.js';

const MAX_OPENING_LENGTH = 240;
// Among questions, "cancel" or "forget it" is not about the draft.
const EXPLICIT_DISCARD_PATTERN = /discard|draft|report|offer|quote|verw[ei]rf|entwurf|bericht|angebot/i;

function saveDraft(draft, turn, acceptedTasks) {
  const messages = MESSAGES[turn.event.lang];
  if (!draft.record.customer) return createDraftReply(draft, turn, [messages.askCustomerBeforeSaving]);
  const clientAction = { type: 'saveDraft', acceptedTaskIds: acceptedTasks.map(({ id }) => id) };
  return {
    ...createReply([messages.formatSaved(draft.record.type, acceptedTasks.length)]),
    clientAction,
    context: { draft: null },
  };
}

const DRAFT_COMMANDS = {
  save: (draft, turn) => saveDraft(draft, turn, draft.tasks),
  saveWithoutTasks: (draft, turn) => saveDraft(draft, turn, []),
  readBack: (draft, turn) => createDraftReply(draft, turn, describeDraft(draft, turn, { includesBody: true })),
  discard: (_draft, { event }) => ({
    ...createReply([MESSAGES[event.lang].discarded]),
    clientAction: { type: 'discardDraft' },
    context: { draft: null },
  }),
};

function switchScenario(draft, { event }, scenario) {
  const isSuspended =
    /\b(new|next|another|neue[nrs]?|nächste[rs]|weitere[nrs])\b/i.test(event.text) && scenario !== 'question';
  const reply = createReply([describeUnsavedDraft(draft, event.lang), MESSAGES[event.lang].scenarioPrompts[scenario]]);
  return {
    ...reply,
    clientAction: { type: 'switchScenario', scenario },
    context: { draft: draft && { ...draft, isSuspended } },
  };
}

/** Returns the scenario that the opening words of `text` ask for, with the token that follows them. */
function readOpeningSwitch(text, lang) {
  const { tokens } = tokenizeDictation(text, lang);
  for (const { scenarioSwitches, courtesyWords, analysisCues } of Object.values(VOCABULARIES)) {
    const match = matchKey(scenarioSwitches, tokens, skipPhrases(tokens, 0, [courtesyWords]));
    const asksForAnalysis = match && analysisCues.occursIn(tokens.slice(match.endIndex, match.endIndex + 4));
    if (match && match.key !== 'question' && !asksForAnalysis)
      return { scenario: match.key, nextToken: tokens[match.endIndex] };
  }
  return null;
}

/** Handles "new offer for…". In "new offer needed by Friday" and "next visit in May" the same words are content. */
async function handleOpeningSwitch(turn, draft) {
  const opening = turn.event.text.slice(0, MAX_OPENING_LENGTH);
  const { scenario, nextToken } = readOpeningSwitch(opening, turn.event.lang) ?? {};
  if (!nextToken) return null;
  const catalog = await getDraftCatalog(turn);
  const { tokens, clauses, vocabulary } = analyzeDictation(opening, createAnalysisOptions(turn, catalog, scenario));
  const next = tokens.find(({ start }) => start === nextToken.start) ?? nextToken;
  const isHeading =
    isPunctuation(next) || ['customer', 'number'].includes(next.type) || vocabulary.headingPrepositions.has(next);
  const isPlanned =
    clauses[0].tokens.slice(0, 10).some((token) => isDueDay(token) && token.time.futureDate > turn.today) &&
    !tokens.some(({ type }) => type === 'money');
  if (turn.event.scenario !== 'question' && (!isHeading || isPlanned)) return null;
  return {
    ...(await startDraft(turn, { type: scenario, catalog, unsavedDraft: draft })),
    clientAction: { type: 'switchScenario', scenario },
  };
}

/** Handles the commands that work in every scenario. Returns null for any other text. */
export async function handleDraftCommand(turn) {
  const { text, lang, scenario } = turn.event;
  const draft = readDraft(turn);
  // Whichever step answers, the returned context must not keep a contact that is no longer shared.
  if (draft) turn.context = { ...turn.context, draft };
  const command = readCommand(text, lang);
  if (command?.name === 'switchScenario') return switchScenario(draft, turn, command.scenario);
  const runCommand = DRAFT_COMMANDS[command?.name];
  if (!runCommand) return (await handleReminder(turn, draft)) ?? handleOpeningSwitch(turn, draft);
  if (scenario === 'question' && command.name === 'discard' && !EXPLICIT_DISCARD_PATTERN.test(text)) return null;
  return draft ? runCommand(draft, turn) : { ...createReply([MESSAGES[lang].noDraft]), outcome: 'clarify' };
}
