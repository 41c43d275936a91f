export function registerWebhookRoutes() {}
