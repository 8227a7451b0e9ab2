/** Returns a function that starts each task after the previous one has settled. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
