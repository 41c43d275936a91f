export const createTaskStandIns = () => ({});
