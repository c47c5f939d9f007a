import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pickDate(fieldName, date) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
}
