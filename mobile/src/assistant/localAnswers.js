export const answerLocalQuestion = async () => null;
