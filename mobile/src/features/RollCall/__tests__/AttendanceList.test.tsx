import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '../../../components/AppText';
import { ScreenList } from '../../../components/layout/ScreenList';
import { writePresentIds } from '../../../services/local/rollCallStore';
import { renderWithProviders } from '../../../test-utils/renderWithProviders';
import { AttendanceList } from '../components/AttendanceList';

// Every row and the total render text, so the calls to this spy identify the components that rendered.
jest.mock('../../../components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../../components/AppText').AppText),
}));
jest.mock('../../../components/layout/ScreenList', () => ({
  ScreenList: jest.fn(jest.requireActual('../../../components/layout/ScreenList').ScreenList),
}));
jest.mock('../../../services/local/rollCallStore', () => {
  const store = jest.requireActual('../../../services/local/rollCallStore');
  return { ...store, writePresentIds: jest.fn(store.writePresentIds) };
});

const ROLL_CALL = { id: 'rollCall', tourId: 'tour', title: 'Bus to Uhud', startedAt: '2027-01-08T10:00:00.000Z' };

/** A party of three, named "Traveller <partyIndex>.<seatIndex>". */
function buildParty(partyIndex) {
  const travellers = [0, 1, 2].map((seatIndex) => {
    const id = `${partyIndex}.${seatIndex}`;
    return { id, seatIndex, fullName: `Traveller ${id}` };
  });
  return {
    userId: String(partyIndex),
    fullName: travellers[0].fullName,
    phone: '+905320000000',
    travellers,
    rooms: [],
  };
}

async function renderAttendanceList(partyCount) {
  const parties = Array.from({ length: partyCount }, (_, index) => buildParty(index));
  const { device } = await renderWithProviders(<AttendanceList rollCall={ROLL_CALL} parties={parties} />);
  await screen.findByRole('checkbox', { name: 'Traveller 1.2' });
  return device;
}

const pressTraveller = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));
const getTravellerNames = () => screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);

it('re-renders only the tapped row and the total, among 450 travellers', async () => {
  await renderAttendanceList(150);
  const row = screen.getByRole('checkbox', { name: 'Traveller 1.0' });
  jest.clearAllMocks();

  fireEvent.press(row);

  const totalTexts = ['1 of 450', '449 missing', 'Missing first'];
  const rowTexts = ['Traveller 1.0', 'no location', 'Here'];
  expect(AppText.mock.calls.map(([{ children }]) => children)).toEqual([...totalTexts, ...rowTexts]);
  expect(ScreenList).not.toHaveBeenCalled();
});

it('keeps the order of the rows after a tap', async () => {
  await renderAttendanceList(2);
  const expectedNames = getTravellerNames();

  pressTraveller('Traveller 0.0');

  expect(getTravellerNames()).toEqual(expectedNames);
});

it('marks a traveller missing on a second tap', async () => {
  await renderAttendanceList(2);
  pressTraveller('Traveller 0.0');

  pressTraveller('Traveller 0.0');

  expect(screen.getByText('0 of 6')).toBeOnTheScreen();
});

it('counts the whole roster during a search', async () => {
  await renderAttendanceList(2);

  fireEvent.changeText(screen.getByLabelText('Search by name'), '1.0');

  expect(getTravellerNames()).toHaveLength(3);
  expect(screen.getByText('0 of 6')).toBeOnTheScreen();
});

it('leaves a traveller missing and says so when the write fails', async () => {
  const device = await renderAttendanceList(2);
  jest.spyOn(device.services.crashReporter, 'reportError').mockImplementation();
  writePresentIds.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });

  pressTraveller('Traveller 0.0');

  expect(screen.getByText(/This was not saved/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 6')).toBeOnTheScreen();
});
