import { RECORD_LABELS, presentOffer } from '@roadlark/assistant/records';
import { useTranslation } from 'react-i18next';

function FigureRow({ label, detail, value, className }) {
  return (
    <tr className={className}>
      <th scope="row" className="py-2.5 pr-4 text-left [font-weight:inherit] [overflow-wrap:anywhere]">
        {label}
        {detail && <div className="text-[13px] font-normal text-slate-600">{detail}</div>}
      </th>
      <td className="whitespace-nowrap py-2.5 text-right align-top tabular-nums">{value}</td>
    </tr>
  );
}

export default function OfferFigures({ offer }) {
  const lang = useTranslation().i18n.language;
  const { lines, adjustments, total } = presentOffer(offer, lang);
  return (
    <table className="w-full" aria-label={RECORD_LABELS[lang].lineItems}>
      <tbody>
        {lines.map((line, index) => (
          <FigureRow
            key={index}
            label={line.description}
            detail={line.calculation}
            value={line.total}
            className="border-b border-slate-200 font-medium"
          />
        ))}
        {adjustments.map((adjustment) => (
          <FigureRow key={adjustment.label} {...adjustment} className="text-slate-600" />
        ))}
        <FigureRow {...total} className="border-t-2 border-accent text-lg font-semibold" />
      </tbody>
    </table>
  );
}
