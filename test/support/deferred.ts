/** A promise that the test resolves, such as a response that it holds back. */
export function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
