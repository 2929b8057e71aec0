import { createI18n } from '../../../i18n/createI18n';
import { mergeDepartures } from '../mergeDepartures';

const { t } = createI18n('en');
const START_DATE = '2027-01-06';
const flight = {
  kind: 'flight',
  carrier: 'Saudia',
  from: 'Jakarta',
  to: 'Jeddah',
  departAt: '2027-01-07T01:30:00+07:00',
};

function getMergedTitles(programme) {
  return mergeDepartures(t, START_DATE, { programme, legs: [flight] }).map(({ title }) => title);
}

it('uses the local date and time of the departure', () => {
  const [item] = mergeDepartures(t, START_DATE, { programme: [], legs: [flight] });

  expect(item).toMatchObject({ day: 2, time: '01:30' });
});

it('sorts a departure between the programme items around it', () => {
  const titles = getMergedTitles([
    { day: 1, time: '22:00', title: 'Meet at the airport' },
    { day: 2, time: '09:00', title: 'Breakfast' },
  ]);

  expect(titles).toEqual(['Meet at the airport', 'Jakarta to Jeddah', 'Breakfast']);
});

it('omits a departure that has a programme item at the same time', () => {
  expect(getMergedTitles([{ day: 2, time: '01:30', title: 'Our flight' }])).toEqual(['Our flight']);
});
