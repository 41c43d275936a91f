export const answerWatchQuestion = () => null;
