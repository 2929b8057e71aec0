import { accountDeletionSchema, notificationPreferencesSchema, passwordChangeSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';

import { deleteAccount } from './deleteAccount';
import { changePassword } from './passwords';
import { getNotificationPreferences, updateNotificationPreferences } from './preferenceQueries';
import { getUser } from './queries';
import { updateProfile } from './updateProfile';

export function registerAccountRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/me', ({ actor }) => getUser(context.pool, actor.userId));

  app.patch('/me', ({ actor, body }) => updateProfile(context, actor.userId, body));

  app.delete('/me', { schema: { body: accountDeletionSchema } }, async ({ actor, body }, reply) => {
    await deleteAccount(context, actor, body.password);
    return reply.code(204).send();
  });

  app.put('/me/password', { schema: { body: passwordChangeSchema } }, async ({ actor, body }, reply) => {
    await changePassword(context, actor, body);
    return reply.code(204).send();
  });

  app.get('/me/notification-preferences', ({ actor }) => getNotificationPreferences(context.pool, actor.userId));

  app.patch(
    '/me/notification-preferences',
    { schema: { body: notificationPreferencesSchema } },
    async ({ actor, body }) => {
      await updateNotificationPreferences(context.pool, actor.userId, body);
      return getNotificationPreferences(context.pool, actor.userId);
    },
  );
}
