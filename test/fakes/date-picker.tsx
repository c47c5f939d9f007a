import { TextInput } from 'react-native';

/** A test picks a value with `fireEvent.changeText(screen.getByTestId('date-picker'), value)`. */
function FakeDatePicker({ initialValue, onConfirm }) {
  return <TextInput testID="date-picker" value={initialValue} onChangeText={onConfirm} />;
}

export function createFakeDatePickerAdapters() {
  return { DatePicker: FakeDatePicker };
}
