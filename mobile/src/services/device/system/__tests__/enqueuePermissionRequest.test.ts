import { setImmediate } from 'node:timers/promises';

import { enqueuePermissionRequest } from '../enqueuePermissionRequest';

it('starts a request only after the previous one has settled', async () => {
  const events = [];

  await Promise.all([
    enqueuePermissionRequest(() => setImmediate().then(() => events.push('first settled'))),
    enqueuePermissionRequest(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first settled', 'second started']);
});

it('continues after a rejected request', async () => {
  await expect(enqueuePermissionRequest(() => Promise.reject(new Error('No activity')))).rejects.toThrow();

  expect(await enqueuePermissionRequest(async () => 'granted')).toBe('granted');
});
