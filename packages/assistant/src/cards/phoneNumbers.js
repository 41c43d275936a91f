import { parsePhoneNumberFromString } from 'libphonenumber-js/core/es6';
import metadata from 'libphonenumber-js/min/metadata';

// The smallest metadata set has no number types, so mobile ranges are listed by their E.164 prefix.
const MOBILE_PATTERN =
  /^\+(491[5-7]|436(5[0-3579]|6[013-9]|[7-9])|417[4-9]|447[1-57-9]|4237|33[67]|393|316|324[5-9]|34[67]|3538|3526)/;

const parsePhoneNumber = (text, options = {}) => parsePhoneNumberFromString(text, options, metadata);

/** Returns `text` in E.164, or null if it is no possible number. `country` applies to a national spelling. */
export function normalizePhoneNumber(text, country) {
  const internationalText = text.replace(/^\s*\(?00(?=\s?[1-9])/, '+').replace(/^(.*\+.*)\(\s?0\s?\)/, '$1');
  const phoneNumber = parsePhoneNumber(internationalText, { defaultCountry: country ?? undefined });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number for display. Any other spelling is returned unchanged. */
export const formatPhoneNumber = (text) =>
  (/^\+\d+$/.test(text) && parsePhoneNumber(text)?.formatInternational()) || text;

export const isMobileNumber = (number) => MOBILE_PATTERN.test(number);
