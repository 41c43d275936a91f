export const useUnreadWatchCount = () => 0;
