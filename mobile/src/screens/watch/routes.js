import WatchScreen from './WatchScreen';

export const watchRoutes = { Watch: WatchScreen };
