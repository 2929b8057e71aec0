import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../../../test-utils/renderWithProviders';
import { NativeTimePicker } from '../NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const EVENING_DATE = new Date(2027, 0, 6, 21, 5);
const props = { title: 'Start time', initialTime: '04:30', onSelect: jest.fn(), onClose: jest.fn() };

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  async function renderWheel() {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await renderWithProviders(<NativeTimePicker {...props} />);
    await screen.findByText('Start time');
    return DateTimePicker.mock.lastCall[0];
  }

  it('starts the wheel at the initial time', async () => {
    const { value } = await renderWheel();

    expect([value.getHours(), value.getMinutes()]).toEqual([4, 30]);
  });

  it("reports the wheel's time on Done", async () => {
    const { onValueChange } = await renderWheel();

    act(() => onValueChange({}, EVENING_DATE));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onSelect.mock.calls).toEqual([['21:05']]);
  });
});

describe('on Android', () => {
  function openDialog() {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<NativeTimePicker {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('opens a 24-hour clock', () => {
    expect(openDialog()).toMatchObject({ mode: 'time', is24Hour: true });
  });

  it('does not open a second dialog on a re-render', () => {
    openDialog();

    screen.rerender(<NativeTimePicker {...props} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen time', () => {
    openDialog().onValueChange({}, EVENING_DATE);

    expect(props.onSelect).toHaveBeenCalledWith('21:05');
  });

  it('reports a dismissal', () => {
    openDialog().onDismiss();

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });
});
