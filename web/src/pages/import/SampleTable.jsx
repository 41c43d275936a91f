import { SALES_FIELDS } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';

/** Shows mapped columns first, so that date and revenue are visible in a wide file. */
export default function SampleTable({ preview: { headers, sampleRows }, columns }) {
  const { t } = useTranslation('import');
  const mappedFields = SALES_FIELDS.filter((field) => headers.includes(columns[field]));
  const tableColumns = [...new Set([...mappedFields.map((field) => columns[field]), ...headers])].map((header) => ({
    header,
    index: headers.indexOf(header),
    fieldLabel: mappedFields
      .filter((field) => columns[field] === header)
      .map((field) => t(`salesFields.${field}`))
      .join(', '),
  }));
  return (
    <div role="region" aria-label={t('columns.sampleTitle')} tabIndex={0} className="overflow-x-auto">
      <table className="w-full whitespace-nowrap text-left text-[13px] [&_td]:px-5 [&_td]:py-2 [&_th]:px-5 [&_th]:py-2.5">
        <thead className="bg-slate-50">
          <tr>
            {tableColumns.map(({ header, fieldLabel }) => (
              <th key={header} scope="col" className="font-semibold">
                {header}
                <span
                  className={`block text-xs ${fieldLabel ? 'font-medium text-accent-strong' : 'font-normal text-slate-500'}`}
                >
                  {fieldLabel ? `→ ${fieldLabel}` : t('columns.none')}
                </span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {sampleRows.map(({ lineNumber, cells }) => (
            <tr key={lineNumber} className="border-t border-slate-200">
              {tableColumns.map(({ index, fieldLabel }) => (
                <td key={index} className={`max-w-64 truncate ${fieldLabel ? '' : 'text-slate-500'}`}>
                  {cells[index]}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
