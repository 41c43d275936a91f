import { Children } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

/** A titled card of rows with dividers between them. */
export default function Section({ title, footnote, children }) {
  return (
    <View className="gap-2 pb-1">
      {Boolean(title) && (
        <AppText role="heading" variant="label" tone="textSecondary" className="px-1">
          {title}
        </AppText>
      )}
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-border' : ''}>
            {child}
          </View>
        ))}
      </View>
      {Boolean(footnote) && (
        <AppText variant="caption" tone="textSecondary" className="px-1">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
