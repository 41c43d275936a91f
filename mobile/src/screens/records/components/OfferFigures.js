import { presentOffer } from '@roadlark/assistant/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText, { TABULAR_NUMBERS } from '../../../components/AppText';

function FigureRow({ label, value, isOpen = false, ...textProps }) {
  return (
    <View className="flex-row gap-3">
      <AppText {...textProps} className="flex-1">
        {label}
      </AppText>
      <AppText {...textProps} {...(isOpen && { tone: 'warning' })} style={TABULAR_NUMBERS}>
        {value}
      </AppText>
    </View>
  );
}

export default function OfferFigures({ offer, showsLines = true }) {
  const { lines, adjustments, total } = presentOffer(offer, useTranslation().i18n.language);
  return (
    <View className="gap-2.5">
      {showsLines &&
        lines.map((line, index) => (
          <View key={index} className="gap-0.5 border-b border-border pb-2.5">
            <FigureRow label={line.description} value={line.total} isOpen={offer.lineItems[index].unitPrice == null} />
            {Boolean(line.calculation) && (
              <AppText variant="caption" tone="textSecondary">
                {line.calculation}
              </AppText>
            )}
          </View>
        ))}
      {adjustments.map((adjustment) => (
        <FigureRow key={adjustment.label} {...adjustment} variant="label" tone="textSecondary" />
      ))}
      <FigureRow {...total} variant="heading" isOpen={offer.amount == null} />
    </View>
  );
}
