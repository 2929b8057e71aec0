import type { ServerContext } from '../../context';
import { executeStatement } from '../../db/query';
import type { ApiApp } from '../../plugins/validation';

export function registerHealthRoutes(app: ApiApp, { pool }: ServerContext): void {
  app.get('/health', { config: { isPublic: true } }, async () => {
    await executeStatement(pool, 'SELECT 1');
    return { status: 'ok' };
  });
}
