import { buildHelpEventInput } from '../../../test-utils/factories';
import { trackHelpAlerts } from '../trackHelpAlerts';

const user = { id: 'pilgrim', fullName: 'Aisha Demir' };
const raise = buildHelpEventInput();
const buildRecord = (payload, errorCode = null) => ({ id: payload.id, tourId: 'tour', payload, errorCode });

it.each([
  ['queued', [], [buildRecord(raise)]],
  ['failed', [], [buildRecord(raise, 'FORBIDDEN')]],
  ['delivered', [raise], [buildRecord(raise)]],
])('reports one alert as %s', (expectedStatus, deliveredEvents, records) => {
  expect(trackHelpAlerts(deliveredEvents, records, user)).toMatchObject([{ raiseStatus: expectedStatus }]);
});

it('reports a guide’s unsent answer as queued', () => {
  const records = [buildRecord({ ...raise, id: 'answer', type: 'answer' })];

  expect(trackHelpAlerts([raise], records, { id: 'guide', fullName: 'Yusuf Kaya' })).toMatchObject([
    { ownAnswerStatus: 'queued' },
  ]);
});
