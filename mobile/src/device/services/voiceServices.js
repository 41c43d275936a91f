export const createVoiceServices = () => ({});
