export const FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";

export const COLORS = {
  accent: { DEFAULT: '#0E7C8B', strong: '#0A6370', soft: '#E7F4F6' },
  danger: '#C81E1E',
  success: '#047857',
  warning: '#B45309',
  // The phone app's colours, for the branding preview.
  phone: {
    background: '#020406',
    surface: '#131A24',
    raised: '#132234',
    border: '#243041',
    text: '#F2F7FF',
    muted: '#92A0B7',
  },
};

/** Tailwind's slate shades, for antd and charts. */
export const NEUTRALS = {
  page: '#F8FAFC',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  controlBorder: '#CBD5E1',
  placeholder: '#64748B',
  textSecondary: '#475569',
  text: '#0F172A',
};
