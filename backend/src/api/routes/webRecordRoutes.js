export function registerWebRecordRoutes() {}
