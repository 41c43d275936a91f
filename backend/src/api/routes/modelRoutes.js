export function registerModelRoutes() {}
