export async function startWebhookWorker() {}
