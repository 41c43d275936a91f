import { View } from 'react-native';
import AppText, { TABULAR_NUMBERS } from '../../../components/AppText';
import CustomerLink from '../../../components/CustomerLink';
import ValueBar from '../../../components/ValueBar';

/**
 * A phone fits a name and one figure side by side. Further cells stand below them, figures with their column label.
 * `bar` holds the props of the row's `ValueBar`, if it has one.
 */
export default function AnswerTableRow({ labelCells, figureCells, bar }) {
  const [mainFigure, ...otherFigures] = figureCells;
  return (
    <View role="row" className="gap-1.5 border-t border-border py-2.5">
      <View className="flex-row items-start gap-3">
        <View role="cell" className="flex-1">
          {labelCells.map(({ column, value, text }, index) =>
            column.field === 'customer' && value ? (
              <CustomerLink key={index} customer={value} variant="label" />
            ) : (
              <AppText key={index} variant="label" tone={index === 0 ? 'textPrimary' : 'textSecondary'}>
                {text}
              </AppText>
            ),
          )}
        </View>
        {mainFigure && (
          <AppText
            role="cell"
            variant="label"
            tone={mainFigure.value < 0 ? 'danger' : 'textPrimary'}
            className="text-right"
            style={TABULAR_NUMBERS}
          >
            {mainFigure.text}
          </AppText>
        )}
      </View>
      {bar && <ValueBar {...bar} />}
      {otherFigures.map(({ column, text }, index) => (
        <View key={index} role="cell" className="-mb-1 flex-row justify-between gap-3">
          <AppText variant="caption" tone="textSecondary" className="shrink">
            {column.label}
          </AppText>
          <AppText variant="caption" tone="textSecondary" className="text-right" style={TABULAR_NUMBERS}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
