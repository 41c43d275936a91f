const ROLE_PRIORITIES = { deadline: 3, point: 2, purpose: 1, origin: 0 };

const getPriority = ({ time }) => (ROLE_PRIORITIES[time.role] ?? 2) - (time.isVague ? 0.5 : 0);

const isStartDay = ({ time, parts }) => Boolean(time?.futureDate) && parts[0].value === 'ab';

export const isDueDay = (token) => Boolean(token.time?.futureDate) && token.time.role !== 'origin';

/** Returns the `time` tokens that say when the action in `tokens` is due: a day, a time of day, or one of each. */
export function selectDueTokens(tokens) {
  const [day] = tokens
    .filter((token, index) => isDueDay(token) || (index === 0 && isStartDay(token)))
    .sort((left, right) => getPriority(right) - getPriority(left));
  const timeOfDay = day?.time.clock ? null : tokens.find(({ time }) => time && !time.hasDay && time.role !== 'origin');
  return [day, timeOfDay].filter(Boolean);
}

/** Returns one `time` for the tokens of `selectDueTokens`, or null. */
export function combineDueTokens([first, second]) {
  if (!first) return null;
  return {
    ...first.time,
    clock: second?.time.clock ?? first.time.clock,
    dayPart: first.time.dayPart ?? second?.time.dayPart,
  };
}
