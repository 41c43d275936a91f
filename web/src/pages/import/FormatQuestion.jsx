import { Button } from 'antd';
import { CircleHelp } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { getFormatKey } from './FormatOptions.jsx';

/** Asks which reading of an ambiguous date or number is meant. */
export default function FormatQuestion({ details: { cause, readings, ...location }, onAnswer }) {
  const { t } = useTranslation('import');
  const { formatDate, formatNumber } = useFormat();
  const isDate = cause === 'ambiguousDateOrder';

  // "1,234" beside "1.234" would only repeat the question.
  function describeReading(value) {
    if (isDate) return formatDate(value, { isLong: true });
    return Number.isInteger(value)
      ? String(value)
      : t('format.approximately', { number: formatNumber(value, { maximumFractionDigits: 2 }) });
  }

  return (
    <div role="alert" className="flex gap-3 rounded-xl border border-amber-200 bg-amber-50 p-5">
      <CircleHelp size={22} className="shrink-0 text-warning" />
      <div className="min-w-0">
        <h2 className="text-base font-semibold">{t('format.question', { replace: location })}</h2>
        <p className="mt-0.5 text-slate-700">{t(`causes.${cause}`, { replace: location })}</p>
        <div className="mt-4 flex flex-wrap gap-3">
          {readings.map(({ format, value }) => (
            <Button
              key={format}
              className="!h-auto min-w-44 flex-col !gap-0 !py-2"
              onClick={() => onAnswer({ [isDate ? 'dateOrder' : 'decimalMark']: format })}
            >
              <span className="text-base font-semibold">{describeReading(value)}</span>
              <span className="text-[13px] font-normal text-slate-600">{t(getFormatKey(format))}</span>
            </Button>
          ))}
        </div>
      </div>
    </div>
  );
}
