import { LIMITS } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useFormat } from '../../hooks/useFormat.js';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

/** Returns a function that formats the value of a key of `LIMITS`, as in "20 MB" or "100,000". */
export function useLimitText() {
  const { formatNumber } = useFormat();
  return (limit) => {
    if (!limit.endsWith('Bytes')) return formatNumber(LIMITS[limit]);
    const exponent = Math.floor(Math.log2(LIMITS[limit]) / 10);
    return `${formatNumber(LIMITS[limit] / 1024 ** exponent)}\u00a0${BYTE_UNITS[exponent]}`;
  };
}

/** Returns a function that translates an import error into `{ message, location }`. */
export function useImportErrorText() {
  const { t } = useTranslation('import');
  const getErrorMessage = useErrorMessage();
  const getLimitText = useLimitText();

  function getMessage(error) {
    const { cause, limit, field, choices = [], ...details } = error.details ?? {};
    if (cause)
      return t(`causes.${cause}`, {
        replace: { ...details, field: field && t(`salesFields.${field}`), choices: choices.join(', ') },
      });
    return limit ? t(`limits.${limit}`, { maximum: getLimitText(limit) }) : getErrorMessage(error);
  }

  return (error) => ({
    message: getMessage(error),
    location: ['lineNumber', 'column', 'value']
      .filter((key) => error.details?.[key])
      .map((key) => t(`location.${key}`, { text: error.details[key] }))
      .join(' · '),
  });
}
