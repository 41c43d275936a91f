export function registerWatchRoutes() {}
