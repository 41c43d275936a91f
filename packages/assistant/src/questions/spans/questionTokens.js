import { MONTH_NUMBERS } from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { tokenizeText } from '../../language/tokens.js';

const ABBREVIATION_PATTERN = /^(mr|mrs|ms|dr|vs|ca|bzw|ggue|excl|avg|nr|stk)$/;

const OBJECT_VERB_PATTERN =
  /^(give|gives|gave|show|tell|get|got|bring|brings|brought|make|makes|made|earns?|earned|cost|lost|won)$/;

function isWordHyphen(token, previous, next) {
  const joinsWords =
    previous?.end === token.start && next?.start === token.end && next.type === 'word' && previous.type === 'word';
  return token.value === '-' && joinsWords && !(MONTH_NUMBERS.has(previous.value) && MONTH_NUMBERS.has(next.value));
}

/** Tells the country "US" from the pronoun. */
function isCountryAbbreviation(tokens, index) {
  if (tokens[index].value !== 'us') return false;
  const [previous, next] = [tokens[index - 1]?.value ?? '', tokens[index + 1]?.value];
  const modifiesNoun =
    /^(customers?|clients?|accounts?|buyers?|cit(y|ies)|orders?|market|revenue|sales|business|only|vs|versus)$/.test(
      next,
    );
  return (
    isCapitalized(tokens, index) ||
    /^(the|in|our|non|outside|vs|versus)$/.test(previous) ||
    (modifiesNoun && !OBJECT_VERB_PATTERN.test(previous))
  );
}

/** Tokenizes a question. `value` has no apostrophe or possessive ending; `nameValue` keeps both for name matching. */
export function tokenizeQuestion(text) {
  return tokenizeText(text)
    .filter((token, index, tokens) => !isWordHyphen(token, tokens[index - 1], tokens[index + 1]))
    .filter(({ value }, index, tokens) => value !== '.' || !ABBREVIATION_PATTERN.test(tokens[index - 1]?.value))
    .filter(({ value, start }, index, tokens) => value !== 'er' || tokens[index - 1]?.end !== start)
    .map((token, index, tokens) => {
      const value = token.type === 'word' ? token.value.replace(/'(s|d|re|ve)$|'/g, '') : token.value;
      return {
        ...token,
        nameValue: /^[A-Z]{2}['’]s$/.test(token.raw) ? value : token.value,
        value: isCountryAbbreviation(tokens, index) ? 'usa' : value,
      };
    });
}

/** True for a capital letter inside a sentence that has words in lower case. */
export function isCapitalized(tokens, index) {
  const isLowerCase = ({ raw }) => raw === raw.toLowerCase();
  const isInsideSentence = index > 0 && !/^[.?!:]$/.test(tokens[index - 1].value);
  return (
    isInsideSentence &&
    !isLowerCase(tokens[index]) &&
    tokens.some((token) => token.type === 'word' && isLowerCase(token))
  );
}

/** Returns the tokens to match names with. Number words after a single letter are a spoken code: "x twenty five". */
export function listNameTokens(tokens) {
  const readValue = (token) => token && readNumber([token], 0)?.value;
  let isInCode = false;
  return tokens.map((token, index) => {
    const number = isInCode && token.type === 'word' ? readValue(token) : undefined;
    isInCode = number !== undefined || /^[b-hj-z]$/.test(token.value);
    if (number === undefined) return { ...token, value: token.nameValue };
    const takesOnesDigit = token.value.endsWith('ty') && readValue(tokens[index + 1]) < 10;
    return { ...token, value: String(takesOnesDigit ? number / 10 : number) };
  });
}
