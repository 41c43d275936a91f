export const createSharingServices = () => ({});
