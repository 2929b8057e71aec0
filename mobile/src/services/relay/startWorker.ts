import type { Observable, Unsubscribe } from '../../utils/createObservable';

const POLL_INTERVAL_MS = 3_000;

interface WorkerOptions {
  /** Resolves to false when there was no task to run. */
  runNextTask: () => Promise<boolean>;
  /** A change of any of these may have created a task. */
  triggers: Observable<unknown>[];
  reportError: (error: unknown) => void;
}

/**
 * Runs tasks one at a time until none is left. Polling finds the retries that have become due. Everything else
 * comes from `triggers`, which also fire in the background, where Android suspends timers.
 */
export function startWorker({ runNextTask, triggers, reportError }: WorkerOptions): Unsubscribe {
  let isStopped = false;
  let isRunning = false;
  let mayHaveTask = false;

  async function runTasks(): Promise<void> {
    mayHaveTask = true;
    if (isRunning) return;
    isRunning = true;
    try {
      while (mayHaveTask && !isStopped) {
        mayHaveTask = false;
        if (await runNextTask()) mayHaveTask = true;
      }
    } catch (error) {
      reportError(error);
    }
    isRunning = false;
  }

  const pollTimer = setInterval(runTasks, POLL_INTERVAL_MS);
  const subscriptions = triggers.map((trigger) => trigger.subscribe(runTasks));
  void runTasks();

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
