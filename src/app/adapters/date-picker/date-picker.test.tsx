import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@test/support/render-component';

import { nativeDatePickerAdapters } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DatePicker } = nativeDatePickerAdapters;
const isAndroid = Platform.OS === 'android';

function createPicker(props) {
  return (
    <DatePicker
      mode="date"
      title="Starts"
      initialValue="2027-01-15"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getLibraryProps() {
  return (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

function pickDate(date) {
  act(() => getLibraryProps().onValueChange({}, date));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

it('passes the value and inclusive bounds as local dates', () => {
  renderComponent(createPicker({ minimumDate: '2027-01-10', maximumDate: '2027-01-20' }));

  expect(getLibraryProps()).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 15, 12),
    minimumDate: new Date(2027, 0, 10),
    maximumDate: new Date(2027, 0, 20, 23, 59, 59, 999),
  });
});

it.each([
  ['date', '2027-01-15', '2027-03-01'],
  ['time', '08:00', '23:45'],
])('confirms the local %s', (mode, initialValue, expectedValue) => {
  const onConfirm = jest.fn();
  renderComponent(createPicker({ mode, initialValue, onConfirm }));

  pickDate(new Date(2027, 2, 1, 23, 45));

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

it('calls the latest onConfirm', () => {
  const onConfirm = jest.fn();
  renderComponent(createPicker());
  screen.rerender(createPicker({ onConfirm }));

  pickDate(new Date(2027, 2, 1));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-01');
});

it('calls onCancel when the user dismisses it', () => {
  const onCancel = jest.fn();
  renderComponent(createPicker({ onCancel }));

  if (isAndroid) getLibraryProps().onDismiss();
  else fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  it('does not reopen the dialog on a later render', () => {
    renderComponent(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    renderComponent(createPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
