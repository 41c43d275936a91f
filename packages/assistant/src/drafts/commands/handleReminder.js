import { addTasks } from '../addDictation.js';
import { analyzeDictation, readValues } from '../analyzeDictation.js';
import { selectCustomerToken } from '../customers/markCustomers.js';
import { createAnalysisOptions, getDraftCatalog } from '../draftState.js';
import { createReply, describeTasks } from '../replies/describeDraft.js';
import { MESSAGES } from '../replies/messages.js';
import { publishDraft } from '../replies/publishDraft.js';
import { createTaskSuggestions } from '../tasks/taskSuggestions.js';
import { omitPunctuation, skipPhrases } from '../text/tokenLists.js';

const MAX_REQUEST_LENGTH = 160;
const MAX_OTHER_WORD_COUNT = 3;

/** Returns whether `text` starts with "remind me" and does not go on as a question: "remind me who bought…". */
function isReminderRequest({ event, today }) {
  const { tokens, vocabulary } = readValues(event.text.slice(0, MAX_REQUEST_LENGTH), { lang: event.lang, today });
  const words = omitPunctuation(tokens).filter(({ type }) => type !== 'time');
  const request = vocabulary.reminderRequests.findIn(words);
  if (!request || skipPhrases(words, 0, [vocabulary.courtesyWords, vocabulary.adverbs]) < request.startIndex)
    return false;
  const isQuestion =
    vocabulary.recallCues.matchAt(words, request.endIndex) &&
    !tokens.some(({ time }) => time?.futureDate && !time.isVague);
  return !isQuestion && (words[request.startIndex + 1].value !== 'du' || /erinner/i.test(event.text));
}

/** Handles "remind me to…": a task of the open draft while dictating, else a task that is accepted at once. */
export async function handleReminder(turn, draft) {
  if (!isReminderRequest(turn)) return null;
  const { event } = turn;
  const messages = MESSAGES[event.lang];
  const catalog = await getDraftCatalog(turn);
  const dictation = analyzeDictation(event.text, createAnalysisOptions(turn, catalog, 'report'));
  const otherWords = dictation.clauses.flatMap((clause) =>
    dictation.taskClauses.has(clause) ? [] : omitPunctuation(clause.tokens),
  );
  const isDictating = event.scenario !== 'question';
  if (isDictating && otherWords.length > MAX_OTHER_WORD_COUNT) return null;

  const extendsDraft = isDictating && draft;
  const customerToken = selectCustomerToken(dictation.tokens);
  const customer = extendsDraft ? draft.record.customer : (!customerToken?.isNew && customerToken?.name) || null;
  const tasks = createTaskSuggestions(dictation, { event, customer });
  if (tasks.length === 0) return { ...createReply([messages.askReminder]), outcome: 'clarify' };
  if (extendsDraft) return publishDraft(addTasks(draft, tasks), turn, { catalog, notice: messages.updated });
  for (const task of tasks) turn.emitEvent({ type: 'task_suggestion', task });
  const clientAction = { type: 'acceptTasks', acceptedTaskIds: tasks.map(({ id }) => id) };
  return { ...createReply([messages.formatReminderHeading(tasks.length), describeTasks(tasks, turn)]), clientAction };
}
