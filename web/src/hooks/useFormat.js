import * as language from '@roadlark/assistant/language';
import { toLocalDateTime } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import { useAccount } from './useAccount.js';

/** Returns the shared formatters, bound to the interface language and the workspace's currency and time zone. */
export function useFormat() {
  const lang = useTranslation().i18n.language;
  const { currency, timeZone } = useAccount().workspace;
  const bindFormatter = (formatter) => (value, options) => formatter(value, { lang, currency, ...options });
  return {
    formatNumber: bindFormatter(language.formatNumber),
    formatCompactNumber: bindFormatter(language.formatCompactNumber),
    formatCurrency: bindFormatter(language.formatCurrency),
    formatPercent: bindFormatter(language.formatPercent),
    formatDate: bindFormatter(language.formatDate),
    formatPeriod: bindFormatter(language.formatPeriod),
    formatDateTime(instant) {
      const { date, time } = toLocalDateTime(instant, timeZone);
      return `${language.formatDate(date, { lang })}, ${time}`;
    },
  };
}
