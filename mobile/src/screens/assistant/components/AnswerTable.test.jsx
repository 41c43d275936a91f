import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createI18n } from '../../../i18n/createI18n';
import { ColorsContext, DEFAULT_COLORS } from '../../../theme/useColors';
import AnswerTable from './AnswerTable';

const COLORS = { ...DEFAULT_COLORS, brand: '#e30613' };
const COLUMNS = [
  { field: 'product', label: 'Product', format: 'text' },
  { label: 'Change', format: 'currency' },
];

function listBarColors(values) {
  const rows = values.map((value) => [`Heavy-duty crate of size ${value}`, value]);
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ColorsContext value={COLORS}>
        <AnswerTable
          attachment={{ columns: COLUMNS, rows, chartType: 'bar' }}
          formatOptions={{ lang: 'en', currency: 'EUR' }}
        />
      </ColorsContext>
    </I18nextProvider>,
  );
  return screen
    .getAllByTestId('value-bar', { includeHiddenElements: true })
    .map(({ props }) => StyleSheet.flatten(props.style).backgroundColor);
}

it("draws positive values in the company's colour", () => {
  expect(listBarColors([30, 20])).toEqual([COLORS.brand, COLORS.brand]);
});

it('draws a gain beside a loss in green, also for a red company', () => {
  expect(listBarColors([30, -20])).toEqual([COLORS.success, COLORS.danger]);
});
