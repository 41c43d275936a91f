export const METRIC_TONES = { visits: 'info', reports: 'success', offers: 'violet' };
