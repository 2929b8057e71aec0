import { getTourClock } from '@qafila/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { buildMemberTour, buildTourContent } from '../../../test-utils/factories';
import { renderWithProviders } from '../../../test-utils/renderWithProviders';
import { TodayProgramme } from '../components/today/TodayProgramme';

const tour = buildMemberTour();
const programme = [
  { day: 1, time: '06:00', title: 'Meet at the airport' },
  { day: 3, time: '08:00', title: 'Breakfast' },
  { day: 3, time: '14:30', title: 'Tawaf', lat: 21.4225, lng: 39.8262 },
  { day: 4, time: '07:30', title: 'Bus to Arafat' },
  { day: 4, time: '20:00', title: 'Dinner' },
].map((item) => ({ id: item.title, tourId: tour.id, place: null, lat: null, lng: null, ...item }));

function LiveProgramme() {
  const now = useCurrentTime();
  return (
    <TodayProgramme tour={tour} content={buildTourContent({ programme })} now={now} clock={getTourClock(tour, now)} />
  );
}

function renderAtTime(dateTime) {
  jest.useFakeTimers({ now: new Date(dateTime) });
  return renderWithProviders(<LiveProgramme />);
}

afterEach(() => jest.useRealTimers());

it('counts down to the next item', async () => {
  await renderAtTime('2027-01-08T13:48:00+03:00');

  expect(screen.getByText('in 42 min')).toBeOnTheScreen();
});

it('keeps an item that has just started on the screen', async () => {
  await renderAtTime('2027-01-08T14:45:00+03:00');

  expect(screen.getByText('Tawaf')).toBeOnTheScreen();
});

it('shows earlier items on request', async () => {
  await renderAtTime('2027-01-08T13:48:00+03:00');

  fireEvent.press(screen.getByRole('button', { name: 'Show 1 earlier' }));

  expect(screen.getByText('Breakfast')).toBeOnTheScreen();
});

it("shows tomorrow's first item after today's last", async () => {
  await renderAtTime('2027-01-08T22:00:00+03:00');

  expect(screen.getByText('Bus to Arafat')).toBeOnTheScreen();
});

it('rolls over to the next day at midnight', async () => {
  await renderAtTime('2027-01-08T23:59:00+03:00');
  expect(screen.queryByText('Dinner')).toBeNull();

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('Dinner')).toBeOnTheScreen();
});

it('labels the first day before the tour starts', async () => {
  await renderAtTime('2027-01-04T12:00:00+03:00');

  expect(screen.getByRole('heading', { name: 'Day 1 · Wed 6 Jan' })).toBeOnTheScreen();
});

it("opens walking directions to an item's coordinates", async () => {
  const { device } = await renderAtTime('2027-01-08T13:48:00+03:00');

  fireEvent.press(screen.getByRole('button', { name: 'Directions to Tawaf' }));

  expect(device.lastOpenedUrl.getValue()).toContain('destination=21.4225,39.8262&travelmode=walking');
});
