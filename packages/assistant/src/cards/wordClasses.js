import { isLegalForm } from '../language/names/index.js';
import { listWords } from './cardText.js';
import {
  LEGAL_FORM_PATTERN,
  ORGANISATION_ENDING_PATTERN,
  ORGANISATION_WORDS,
  SLOGAN_WORDS,
} from './vocabulary/organisations.js';
import { DEPARTMENT_WORDS, ROLE_ENDING_PATTERN, ROLE_MODIFIERS, ROLE_WORDS } from './vocabulary/roles.js';

const CONNECTOR_PATTERN = /^(and|und|of|for|fuer|the|der|des)$/;

export const isRoleWord = (word) => ROLE_WORDS.has(word) || ROLE_ENDING_PATTERN.test(word);

export const isRoleQualifier = (word) => ROLE_MODIFIERS.has(word) || DEPARTMENT_WORDS.has(word);

export const isOrganisationWord = (word) => ORGANISATION_WORDS.has(word) || ORGANISATION_ENDING_PATTERN.test(word);

export const isConnector = (word) => CONNECTOR_PATTERN.test(word);

export const hasRoleWord = (text) => listWords(text).some(isRoleWord);

export const isDepartment = (words) => words.every((word) => isRoleQualifier(word) || isConnector(word));

export const isLegalFormOnly = (text) =>
  ` ${listWords(text).join(' ')}`.replace(LEGAL_FORM_PATTERN, '').split(' ').filter(Boolean).every(isLegalForm);

export function hasLegalForm(text) {
  const words = listWords(text);
  if (words.length < 2 || /\d\. ?[OE]G\b/.test(text)) return false;
  return (
    isLegalForm(words.at(-1)) ||
    words.some((word) => /^(g?gmbh|ltd|llc|inc|ag|kg)$/.test(word)) ||
    LEGAL_FORM_PATTERN.test(words.join(' '))
  );
}

export function isSlogan(text) {
  const isSentence = /[!?…"“„]|[a-zäöüß]{5}\.( |$)/i.test(text) && !/^(stellv|staatl|geschäftsf)/i.test(text);
  return isSentence || listWords(text.replace(/\b(IT|US)\b|\/-?in\b/g, '')).some((word) => SLOGAN_WORDS.has(word));
}
