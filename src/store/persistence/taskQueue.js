/** Returns enqueueTask(task), which runs async tasks one at a time, in order. */
export const createTaskQueue = () => {
  let lastResult = Promise.resolve();
  return (task) => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
};
