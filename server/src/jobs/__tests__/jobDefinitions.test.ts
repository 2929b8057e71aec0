import { parseCronItems } from 'graphile-worker';
import { expect, it } from 'vitest';

import { JOB_DEFINITIONS } from '../jobDefinitions';

it.each([
  'purgeExpiredCodes',
  'purgeExpiredDocuments',
  'purgeExpiredHelpEvents',
  'purgeExpiredPings',
  'purgeExpiredSessions',
  'purgeUnreferencedFiles',
])('schedules %s at least daily', (task) => {
  const { run, schedule } = JOB_DEFINITIONS[task];

  expect(run.name).toBe(task);
  expect(schedule).toMatch(/ \* \* \*$/);
  expect(parseCronItems([{ task, match: schedule }])).toHaveLength(1);
});
