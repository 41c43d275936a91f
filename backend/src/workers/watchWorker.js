export async function startWatchWorker() {}
