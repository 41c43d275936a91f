export const createTranscriptionClient = () => null;
