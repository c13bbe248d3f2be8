/** A fix waits at most this long, plus one member of the archive, for the JavaScript thread. */
const TIME_SLICE_MS = 20;

export interface TaskControl {
  readonly signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export class CancellationError extends Error {
  constructor() {
    super('the task was cancelled');
    this.name = 'CancellationError';
  }
}

/** Call it between the steps of a long task. It lets other work run, and rejects once the task is cancelled. */
export type Checkpoint = (fraction: number) => Promise<void>;

export function createCheckpoint({ signal, onProgress }: TaskControl): Checkpoint {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    onProgress(fraction);
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal.aborted) throw new CancellationError();
  };
}
