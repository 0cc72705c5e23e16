import noop from 'lodash/noop';

export interface Mutex {
  /** Runs tasks one at a time, in call order. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createMutex(): Mutex {
  let lastTask: Promise<void> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      lastTask = result.then(noop, noop);
      return result;
    },
  };
}
