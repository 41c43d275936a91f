export async function startImportWorker() {}
