import { createFormatters } from '../createFormatters';
import { createI18n } from '../createI18n';

const formatters = createFormatters(createI18n('en').t, 'en');

afterEach(() => jest.useRealTimers());

it.each([
  ['2027-02-08', '2027-02-21', '8–21 Feb'],
  ['2027-02-26', '2027-03-10', '26 Feb – 10 Mar'],
  ['2027-12-28', '2028-01-10', '28 Dec – 10 Jan 2028'],
])('formats the range from %s to %s as %s', (startDate, endDate, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') });

  expect(formatters.formatDateRange(startDate, endDate)).toBe(expectedText);
});

it.each([
  [42, '42 min'],
  [120, '2 h'],
  [145, '2 h 25 min'],
])('formats %i minutes as %s', (minuteCount, expectedText) => {
  expect(formatters.formatDuration(minuteCount)).toBe(expectedText);
});

it('formats a timestamp ahead of the phone clock as "just now"', () => {
  expect(formatters.formatTimeAgo('2027-01-08T10:05:00Z', new Date('2027-01-08T10:00:00Z'))).toBe('just now');
});

it('isolates a phone number as left-to-right text in Arabic', () => {
  const arabicFormatters = createFormatters(createI18n('ar').t, 'ar');

  expect(arabicFormatters.formatPhone('+905321234567')).toBe('\u2066+90\u00A0532\u00A0123\u00A045\u00A067\u2069');
});
