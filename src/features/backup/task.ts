const BATCH_SIZE = 2000;

/** A long computation that yields its progress, from 0 to 1, between steps. */
export type Task<Result> = Generator<number, Result>;

export interface RunTaskOptions {
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Calls `processBatch` with consecutive slices of `items`, one slice a step. */
export function* processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void
): Task<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    if (index > 0) {
      yield index / items.length;
    }

    processBatch(items.slice(index, index + BATCH_SIZE));
  }
}

/** Reports the progress of `task` as the range from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number
): Task<Result> {
  let step = task.next();

  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }

  return step.value;
}

/**
 * Returns to the event loop between the steps of `task`, so that the screen
 * renders and handles touches. Rejects if `signal` aborts it.
 */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: RunTaskOptions = {}
): Promise<Result> {
  while (!signal?.aborted) {
    const step = task.next();

    if (step.done) {
      return step.value;
    }

    onProgress?.(step.value);
    await new Promise(resolve => setTimeout(resolve, 0));
  }

  throw new Error('The task was aborted through `signal`.');
}
