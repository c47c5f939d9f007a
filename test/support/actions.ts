import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** For a failed first load. The refetch on the socket's connect can unmount a found element. */
export function waitForErrorText(text) {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

export async function pickDate(fieldName, date) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
}
