/** Returns `enqueueJob(job)`, which runs `job` after all earlier jobs have settled and resolves with its result. */
export function createSerialQueue() {
  let queueTail = Promise.resolve();
  return function enqueueJob(job) {
    const result = queueTail.then(job);
    queueTail = result.catch(() => {});
    return result;
  };
}
