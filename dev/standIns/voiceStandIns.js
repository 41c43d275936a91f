export const createVoiceStandIns = () => ({});
