/** The tinted background that goes with text or an icon of each tone. */
export const TONE_BACKGROUNDS = {
  brandText: 'bg-brand/15',
  textSecondary: 'bg-textSecondary/10',
  danger: 'bg-danger/10',
  warning: 'bg-warning/15',
  success: 'bg-success/15',
  info: 'bg-info/15',
  violet: 'bg-violet/15',
};
