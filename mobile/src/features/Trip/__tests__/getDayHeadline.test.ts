import { createI18n } from '../../../i18n/createI18n';
import { buildMemberTour } from '../../../test-utils/factories';
import { getDayHeadline } from '../components/hero/getDayHeadline';

it.each([
  [-2, { title: 'Starts in 3 days' }],
  [0, { title: 'Day 0', suffix: 'Starts tomorrow' }],
  [12, { title: 'Day 12', suffix: 'of 12' }],
  [13, { title: 'Tour ended' }],
])('describes day %i of a 12-day tour as %j', (dayNumber, expectedHeadline) => {
  expect(getDayHeadline(createI18n('en').t, buildMemberTour(), dayNumber)).toEqual(expectedHeadline);
});
