type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    // The caller handles the rejection of `result`; later tasks still run.
    tail = result.catch(() => undefined);
    return result;
  };
}
