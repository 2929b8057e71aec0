import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';
import { getUser } from './queries';

export function registerAccountRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/me', ({ actor }) => getUser(context.pool, actor.userId));
}
