export const createFakeSharingServices = () => ({});
