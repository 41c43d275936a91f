import { SALES_FIELDS, findMissingSalesField } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import LabelledSelect from './LabelledSelect.jsx';

export default function ColumnSelects({ headers, columns, onChange }) {
  const { t } = useTranslation('import');
  const missingField = findMissingSalesField(columns);
  const isRevenueComputed = !columns.revenue && columns.quantity && columns.unitPrice;

  function selectHeader(field, header) {
    const { [field]: _previousHeader, ...otherColumns } = columns;
    onChange(header ? { ...otherColumns, [field]: header } : otherColumns);
  }

  function getPlaceholder(field, isRequired) {
    if (field === 'revenue' && isRevenueComputed) return t('columns.computed');
    return t(isRequired ? 'columns.choose' : 'columns.none');
  }

  return (
    <div className="grid gap-4 sm:grid-cols-2 md:grid-cols-3 xl:grid-cols-5">
      {SALES_FIELDS.map((field) => {
        const isRequired = field === 'date' || field === 'revenue';
        return (
          <LabelledSelect
            key={field}
            label={t(`salesFields.${field}`)}
            note={isRequired && t('columns.required')}
            placeholder={getPlaceholder(field, isRequired)}
            status={field === missingField ? 'warning' : undefined}
            options={headers.map((header) => ({ value: header }))}
            value={columns[field]}
            onChange={(header) => selectHeader(field, header)}
            allowClear
            showSearch
          />
        );
      })}
    </div>
  );
}
