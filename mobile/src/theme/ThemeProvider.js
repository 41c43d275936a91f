import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ColorsContext, DEFAULT_COLORS } from './useColors';

const toChannels = (hexColor) =>
  hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(' ');

export default function ThemeProvider({ colors = DEFAULT_COLORS, children }) {
  const variables = useMemo(
    () =>
      vars({
        '--color-brand': toChannels(colors.brand),
        '--color-brand-text': toChannels(colors.brandText),
        '--color-on-brand': toChannels(colors.onBrand),
      }),
    [colors],
  );
  return (
    <ColorsContext value={colors}>
      <View className="flex-1 overflow-hidden bg-background" style={variables}>
        {children}
      </View>
    </ColorsContext>
  );
}
