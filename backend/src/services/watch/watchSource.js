export const createWatchSource = () => undefined;
