export function registerCompetitorRoutes() {}
