export const answerCustomerSummary = () => null;
