import { useTranslation } from 'react-i18next';

export default function SampleTable({ preview: { headers, sampleRows }, columns }) {
  const { t } = useTranslation('import');
  const fieldLabels = headers.map((header) =>
    Object.keys(columns)
      .filter((field) => columns[field] === header)
      .map((field) => t(`salesFields.${field}`))
      .join(', '),
  );
  return (
    <div role="region" aria-label={t('columns.sampleTitle')} tabIndex={0} className="overflow-x-auto">
      <table className="w-full whitespace-nowrap text-left text-[13px] [&_td]:px-5 [&_td]:py-2 [&_th]:px-5 [&_th]:py-2.5">
        <thead className="bg-slate-50">
          <tr>
            {headers.map((header, index) => (
              <th key={header} scope="col" className="font-semibold">
                {header}
                <span
                  className={`block text-xs ${fieldLabels[index] ? 'font-medium text-accent-strong' : 'font-normal text-slate-500'}`}
                >
                  {fieldLabels[index] ? `→ ${fieldLabels[index]}` : t('columns.none')}
                </span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {sampleRows.map(({ lineNumber, cells }) => (
            <tr key={lineNumber} className="border-t border-slate-200">
              {cells.map((cell, index) => (
                <td key={index} className={`max-w-64 truncate ${fieldLabels[index] ? '' : 'text-slate-500'}`}>
                  {cell}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
