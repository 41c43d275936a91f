export function registerRecordRoutes() {}
