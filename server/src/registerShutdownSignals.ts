import type { FastifyInstance } from 'fastify';

/** Below the 30 seconds after which container platforms send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Closes `app` on SIGTERM or SIGINT. Exits with status 1 if work is still in flight after the timeout. */
export function registerShutdownSignals(app: FastifyInstance): void {
  let isClosing = false;

  async function closeServer(signal: NodeJS.Signals): Promise<void> {
    // npm forwards a signal that a terminal or a service manager has already sent to the whole process group.
    if (isClosing) return;
    isClosing = true;
    app.log.info({ signal }, 'Shutdown started');

    setTimeout(() => {
      app.log.error(`Shutdown exceeded timeoutMs=${SHUTDOWN_TIMEOUT_MS}`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    // close() ends only the keep-alive connections that are idle when it is called.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();

    await app.close();
    app.log.info('Shutdown completed');
  }

  process.on('SIGTERM', closeServer).on('SIGINT', closeServer);
}
