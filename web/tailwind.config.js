import { fileURLToPath } from 'node:url';
import { COLORS, FONT_FAMILY } from './src/theme/tokens.js';

export default {
  content: [fileURLToPath(new URL('./src', import.meta.url)) + '/**/*.{js,jsx}'],
  theme: { extend: { colors: COLORS, fontFamily: { sans: FONT_FAMILY } } },
};
