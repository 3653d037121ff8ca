/** Resolves with true once `promise` settles, or with false after `timeoutMs`. */
export function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    const handleSettled = (): void => {
      clearTimeout(timer);
      resolve(true);
    };
    promise.then(handleSettled, handleSettled);
  });
}
