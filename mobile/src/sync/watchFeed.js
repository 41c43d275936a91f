export const createWatchFeed = () => ({});
