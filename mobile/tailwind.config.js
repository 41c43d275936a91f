const path = require('node:path');
const { colors, fonts } = require('./src/theme/tokens.json');

const referToVariable = (name) => `rgb(var(--color-${name}) / <alpha-value>)`;

module.exports = {
  content: [path.join(__dirname, 'src/**/*.js')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font family of its own, so `font-bold` selects a family and never a synthetic weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...colors,
      transparent: 'transparent',
      brand: referToVariable('brand'),
      brandText: referToVariable('brand-text'),
      onBrand: referToVariable('on-brand'),
    },
    fontFamily: fonts,
    extend: { borderRadius: { card: '18px' } },
  },
};
