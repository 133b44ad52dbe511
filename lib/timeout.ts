export class TimeoutError extends Error {}

/** Settles as `promise` does, or rejects with a `TimeoutError` after `timeoutMs`. It does not cancel `promise`. */
export function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(`No result within ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
