import { WEEKDAY_NUMBERS } from '../../language/dates/index.js';
import { joinTokens } from './tokenLists.js';

/** Returns the texts of the day and of the time of day in a `time` token; either can be empty. */
function splitTimeText({ parts, dayTokens, texts }) {
  const clockTokens = parts.filter((part) => !dayTokens.includes(part) && part.value !== ',');
  return texts ?? [joinTokens(dayTokens), joinTokens(clockTokens)];
}

function mergeTimes(reparandum, repair) {
  const { time: oldTime } = reparandum;
  const newTime = repair.time ?? { clock: { hour: Math.trunc(repair.amount), minutes: 0 } };
  const { clock, dayPart } = newTime.clock || newTime.dayPart ? newTime : oldTime;
  const time = { ...(newTime.hasDay ? newTime : oldTime), clock, dayPart, role: newTime.role ?? oldTime.role };
  const [oldDay, oldClock] = splitTimeText(reparandum);
  const [newDay, newClock] = repair.time
    ? splitTimeText(repair)
    : ['', (/^(at|by|um|gegen|bis) /i.exec(oldClock)?.[0] ?? '') + repair.raw];
  // "On" fits only a weekday, whereas "by" fits any day.
  const pattern = WEEKDAY_NUMBERS.has(repair.parts[0].value)
    ? /^(on|am|by|before|until|for|bis|für) /i
    : /^(by|before|until|for|bis|für) /i;
  const preposition = newTime.role ? '' : (pattern.exec(oldDay)?.[0] ?? '');
  const texts = [newDay ? preposition + newDay : oldDay, newClock || oldClock];
  return { ...reparandum, time, texts, raw: texts.filter(Boolean).join(' ') };
}

/** Returns the corrected value, which keeps what the repair does not repeat: a currency, a day or a time of day. */
export function mergeValues(reparandum, repair) {
  const position = { hasSpaceBefore: reparandum.hasSpaceBefore, isLineStart: reparandum.isLineStart };
  if (reparandum.type === 'time') return mergeTimes(reparandum, repair);
  if (repair.type !== 'number' || reparandum.type === 'number') {
    return { ...repair, ...position, currency: repair.currency ?? reparandum.currency, rank: reparandum.rank };
  }
  const isInCents = reparandum.type === 'money' && reparandum.amount < 1 && repair.amount >= 10;
  const amount = isInCents ? repair.amount / 100 : repair.amount;
  const raw =
    /\d/.test(reparandum.raw) && !isInCents
      ? reparandum.raw.replace(/\d([\d.,']*\d)?/, /\d/.test(repair.raw) ? repair.raw : amount)
      : repair.raw;
  return { ...reparandum, amount, alternativeAmount: null, raw };
}
