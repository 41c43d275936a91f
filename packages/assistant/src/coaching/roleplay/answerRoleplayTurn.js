import { MAX_ROLEPLAY_TURN_COUNT, RoadlarkError } from '@roadlark/protocol';
import { escapeMarkdown } from '../../language/markdown.js';
import { createExcerpt } from '../createExcerpt.js';
import { MAX_QUOTE_LENGTH, analyzeTurn } from './analyzeTurn.js';
import { getCustomerScript } from './customerScript.js';
import { decideReaction } from './decideReaction.js';
import { readRoleplayState } from './roleplayState.js';
import { streamCustomerLine } from './streamCustomerLine.js';

export async function answerRoleplayTurn(turn) {
  const { text, lang } = turn.event;
  const previousState = readRoleplayState(turn);
  const { turns, persona } = previousState;
  if (turns.length === MAX_ROLEPLAY_TURN_COUNT) {
    const message = `a roleplay has at most ${MAX_ROLEPLAY_TURN_COUNT} turns; send session_end`;
    throw new RoadlarkError('LIMIT_EXCEEDED', message, { limit: 'roleplayTurnCount' });
  }
  const script = getCustomerScript(previousState, lang);
  const customerLines = [script.opening, ...turns.map(({ reply }) => reply)];
  const isUnused = (line) => !customerLines.some((customerLine) => customerLine.includes(line));

  const learnerTurn = analyzeTurn(text, { lang, previousTurns: turns, customerLine: customerLines.at(-1) });
  const { state, earnedMoves, lineGroups, isVerbatim } = decideReaction(learnerTurn, previousState, script, isUnused);
  for (const move of earnedMoves) learnerTurn.moves[move] = createExcerpt(text, MAX_QUOTE_LENGTH);

  const isLastTurn = turns.length + 1 === MAX_ROLEPLAY_TURN_COUNT;
  const lines = [...lineGroups.map((group) => group.find(isUnused)), isLastTurn && script.lastLine].filter(Boolean);
  const scriptedLine =
    lines.join(' ') || ([...script.prompts, ...script.impatientPrompts].find(isUnused) ?? script.lastLine);
  const isDisclosure =
    earnedMoves.includes('concernUncovered') || (state.isObjectionOpen && !previousState.isObjectionOpen);
  const modelInput = { persona, opening: script.opening, turns, text: learnerTurn.text, scriptedLine, isDisclosure };
  const isGenerated = turn.languageModel && !isVerbatim && !isLastTurn;
  const reply = isGenerated ? await streamCustomerLine(turn, modelInput, isUnused) : scriptedLine;
  return {
    text: escapeMarkdown(reply),
    context: { coaching: { ...state, turns: [...turns, { ...learnerTurn, reply }] } },
  };
}
