import { expect, it } from 'vitest';

import { getTourStatus } from '../tourStatus';

it.each([
  ['draft', 0, '2027-04-01', 'draft'],
  ['published', 0, '2027-03-09', 'published'],
  ['published', 2, '2027-03-09', 'closed'],
  ['closed', 0, '2027-03-09', 'closed'],
  ['closed', 0, '2027-03-10', 'active'],
  ['published', 2, '2027-03-23', 'active'],
  ['published', 0, '2027-03-24', 'finished'],
])('derives a %s tour with %i of 2 seats taken on %s as %s', (status, approvedCount, today, expectedStatus) => {
  const tour = { status, approvedCount, quota: 2, startDate: '2027-03-10', endDate: '2027-03-23' };

  expect(getTourStatus(tour, today)).toBe(expectedStatus);
});
