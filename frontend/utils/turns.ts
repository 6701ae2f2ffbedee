/** Makes a function that runs the tasks given to it one at a time, in order. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
