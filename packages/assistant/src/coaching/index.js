import { endLiveSession } from './live/endLiveSession.js';
import { handleLiveUtterance } from './live/handleLiveUtterance.js';
import { answerRoleplayTurn } from './roleplay/answerRoleplayTurn.js';
import { endRoleplay } from './roleplay/endRoleplay.js';

export { isHintAllowed } from './live/hintLimiter.js';
export { splitQuotedAdvice } from './quotedAdvice.js';
export { getRoleplayOpening } from './roleplay/customerScript.js';

const HANDLERS = {
  roleplay: { user_text: answerRoleplayTurn, session_end: endRoleplay },
  live: { user_text: handleLiveUtterance, session_end: endLiveSession },
};

export const handleCoachingTurn = (turn) => HANDLERS[turn.event.scenario][turn.event.type](turn);
