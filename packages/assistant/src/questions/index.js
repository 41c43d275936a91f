export const answerSalesQuestion = () => null;
