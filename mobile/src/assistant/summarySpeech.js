export const addLocalSummarySpeech = async (_runtime, doneEvent) => doneEvent;
