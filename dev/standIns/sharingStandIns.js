export const createSharingStandIns = () => ({});
