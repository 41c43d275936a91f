export const answerContactQuestion = () => null;
