import { useTranslation } from 'react-i18next';

/** Returns a function that translates an API error by `errors.<code>` of `namespace`, else of `common`. */
export function useErrorMessage(namespace) {
  const { t } = useTranslation(namespace);
  return (error) => t([`errors.${error?.code}`, 'errors.INTERNAL_ERROR'], { replace: error?.details ?? {} });
}
