/** Starts `task` when every earlier task has settled. */
export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): RunTask {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
