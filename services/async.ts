export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Timed out after ${timeoutMs} ms`);
  }
}

/**
 * Rejects with TimeoutError unless `call` settles within `timeoutMs`. A native call cannot be
 * aborted, so `onLateSettle` runs if it settles after the timeout.
 */
export function withTimeout<T>(
  timeoutMs: number,
  call: Promise<T>,
  onLateSettle?: () => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      if (onLateSettle) call.then(onLateSettle, onLateSettle);
    }, timeoutMs);
    void call.then(resolve, reject).then(() => clearTimeout(timer));
  });
}

export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A failed job does not hold up the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Returns a function that enqueues `job`. Calls made before that run starts share its result. */
export function createCoalescedJob<T>(enqueue: Queue, job: () => Promise<T>): () => Promise<T> {
  let queuedRun: Promise<T> | null = null;
  return () => {
    queuedRun ??= enqueue(() => {
      queuedRun = null;
      return job();
    });
    return queuedRun;
  };
}
