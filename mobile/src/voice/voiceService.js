export const createVoiceService = () => ({});
