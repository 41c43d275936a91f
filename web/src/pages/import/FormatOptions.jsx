import { DATE_ORDERS, DECIMAL_MARKS } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import LabelledSelect from './LabelledSelect.jsx';

const ENCODINGS = ['UTF-8', 'Windows-1252', 'UTF-16LE', 'ISO-8859-15', 'Windows-1250', 'Macintosh'];

export const getFormatKey = (format) => `format.names.${{ ',': 'comma', '.': 'point' }[format] ?? format}`;

/** A workbook, which has `sheetNames`, has no encoding to choose. */
export default function FormatOptions({ options, sheetNames, onChange }) {
  const { t } = useTranslation('import');
  return (
    <div className="grid gap-4 md:grid-cols-3">
      {sheetNames.length > 0 ? (
        <LabelledSelect
          label={t('format.sheetName')}
          placeholder={t('format.chooseSheet')}
          options={sheetNames.map((value) => ({ value }))}
          value={options.sheetName}
          onChange={(sheetName) => onChange({ sheetName, columns: null })}
        />
      ) : (
        <LabelledSelect
          label={t('format.encoding')}
          options={ENCODINGS.map((label) => ({ label, value: label.toLowerCase() }))}
          value={options.encoding}
          onChange={(encoding) => onChange({ encoding, columns: null })}
        />
      )}
      {Object.entries({ dateOrder: DATE_ORDERS, decimalMark: DECIMAL_MARKS }).map(([name, formats]) => (
        <LabelledSelect
          key={name}
          label={t(`format.${name}`)}
          options={['', ...formats].map((value) => ({ value, label: t(getFormatKey(value || 'automatic')) }))}
          value={options[name] ?? ''}
          onChange={(value) => onChange({ [name]: value || null })}
        />
      ))}
    </div>
  );
}
