/** Ordered rewrites that give German and English homophones one spelling. `S` is the sound of "sch". */
const SOUND_RULES = [
  [/^kn/, 'n'],
  [/wr/g, 'r'],
  [/^mc/, 'mac'],
  [/mbe?$/, 'm'],
  [/leigh|ley$|lea$/g, 'li'],
  [/ight/g, 'it'],
  [/ough$|oa/g, 'o'],
  [/ea/g, 'i'],
  [/oor|ore$/g, 'or'],
  [/t?sch|sh|tch/g, 'S'],
  [/ph|pf|[vw]/g, 'f'],
  [/c(?=[eiy])|t?z|ts/g, 's'],
  [/qu/g, 'kf'],
  [/chs|x/g, 'ks'],
  [/ch|[cgq]/g, 'k'],
  [/d/g, 't'],
  [/b/g, 'p'],
  [/[ae][iy]/g, 'A'],
  [/ie|ee|[jy]/g, 'i'],
  [/ae/g, 'e'],
  [/oe/g, 'o'],
  [/ue|oo|ou/g, 'u'],
  [/(.)h/g, '$1'],
];

export const collapseRepeats = (text) => text.replace(/([^\d])\1+/g, '$1');

/** Returns a key that is equal for folded words that sound alike, such as "schmidt" and "schmitt". */
export function computePhoneticKey(word) {
  return collapseRepeats(SOUND_RULES.reduce((key, [pattern, sound]) => key.replace(pattern, sound), word));
}
