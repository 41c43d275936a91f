export const METRIC_TONES = { visits: 'brandText', reports: 'success', offers: 'violet' };
