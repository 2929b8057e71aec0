import { getBackoffDelayMs } from './getBackoffDelayMs';

export interface RetryingTask {
  /** Runs the operation now, or once more after the run in progress. */
  requestRun: () => void;
  stop: () => void;
}

/** Never runs `operation` concurrently, and repeats it with jittered backoff until it resolves with true. */
export function createRetryingTask(
  operation: (signal: AbortSignal) => Promise<boolean>,
  onError: (error: unknown) => void,
): RetryingTask {
  const controller = new AbortController();
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishRun(isComplete: boolean): void {
    isRunning = false;
    failureCount = isComplete ? 0 : failureCount + 1;
    if (controller.signal.aborted) return;
    if (isRunRequested) requestRun();
    else if (!isComplete) retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
  }

  function requestRun(): void {
    isRunRequested = isRunning;
    if (isRunning || controller.signal.aborted) return;
    isRunning = true;
    clearTimeout(retryTimer);
    operation(controller.signal).then(finishRun, (error: unknown) => {
      onError(error);
      finishRun(false);
    });
  }

  return {
    requestRun,
    stop() {
      controller.abort();
      clearTimeout(retryTimer);
    },
  };
}
