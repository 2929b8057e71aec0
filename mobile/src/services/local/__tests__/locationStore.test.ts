import { DAY_MS } from '@qafila/domain';

import { createTestDatabase } from '../../../test-utils/createTestDatabase';
import { buildHelpEventInput } from '../../../test-utils/factories';
import {
  deleteExpiredLocations,
  deleteFormerMemberLocations,
  readHelpEvents,
  readLastPings,
  storeHelpEvents,
  storeLastPings,
} from '../locationStore';

const RECORD_TIME = new Date('2027-01-08T10:00:00Z');

let database;

beforeEach(async () => {
  const at = RECORD_TIME.toISOString();
  database = await createTestDatabase();
  storeLastPings(database, [{ id: 'ping', tourId: 'tour', userId: 'pilgrim', lat: 21.42, lng: 39.82, at }]);
  storeHelpEvents(database, [buildHelpEventInput({ at })]);
});

function listRecordIds() {
  return [...readLastPings(database, 'tour'), ...readHelpEvents(database)].map(({ id }) => id);
}

it('keeps the records of an active tour', () => {
  deleteExpiredLocations(database, ['tour'], RECORD_TIME);

  expect(listRecordIds()).toEqual(['ping', 'raise']);
});

it('deletes the records of an inactive tour', () => {
  deleteExpiredLocations(database, [], RECORD_TIME);

  expect(listRecordIds()).toEqual([]);
});

it('deletes records after 7 days', () => {
  deleteExpiredLocations(database, ['tour'], new Date(RECORD_TIME.getTime() + 8 * DAY_MS));

  expect(listRecordIds()).toEqual([]);
});

it('deletes the records of a former member', () => {
  deleteFormerMemberLocations(database, 'tour', ['guide']);

  expect(listRecordIds()).toEqual([]);
});
