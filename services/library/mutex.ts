/** Runs tasks one at a time, in the order of the calls. It is not reentrant. */
export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
