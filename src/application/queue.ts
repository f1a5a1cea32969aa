/** Runs tasks one at a time, in order. One that fails does not stop the next. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(task: () => Promise<Value>) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
