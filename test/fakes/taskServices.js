export const createFakeTaskServices = () => ({});
