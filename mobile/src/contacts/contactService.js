export const createContactService = () => ({});
