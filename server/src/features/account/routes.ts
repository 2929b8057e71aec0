import { getUser } from './queries';
import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';

export function registerAccountRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/me', ({ actor }) => getUser(context.pool, actor.userId));
}
