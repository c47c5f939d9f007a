import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/support/render-component';

import { DateTimeField } from './DateTimeField';
import { SearchField } from './SearchField';
import { TextField } from './TextField';

afterEach(() => jest.restoreAllMocks());

describe('TextField', () => {
  it('shows the error instead of the hint', () => {
    renderComponent(<TextField label="Name" hint="Your group sees this" error="Enter a name" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
    expect(screen.queryByText('Your group sees this')).toBeNull();
  });

  it('becomes the keyboard target of its sheet on focus', () => {
    let keyboardState = { height: 0 };
    jest.spyOn(jest.requireMock('@gorhom/bottom-sheet'), 'useBottomSheetInternal').mockReturnValue({
      animatedKeyboardState: { set: (updateState) => (keyboardState = updateState(keyboardState)) },
    });
    renderComponent(<TextField label="Name" />);

    fireEvent(screen.getByLabelText('Name'), 'focus', { nativeEvent: { target: 42 } });

    expect(keyboardState).toEqual({ height: 0, target: 42 });
  });
});

it('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField label="Search places" value="Mun" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

describe('DateTimeField', () => {
  it('reports the picked date and closes the picker', () => {
    const onChange = jest.fn();
    renderComponent(
      <DateTimeField mode="date" label="Starts" value="2021-01-15" onChange={onChange} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Starts, Fri 15 Jan 2021' }));
    fireEvent.changeText(screen.getByTestId('date-picker'), '2021-03-01');

    expect(onChange).toHaveBeenCalledWith('2021-03-01');
    expect(screen.queryByTestId('date-picker')).toBeNull();
  });

  it('opens at minimumDate when the value is earlier', () => {
    renderComponent(
      <DateTimeField
        mode="date"
        label="Ends"
        value="2021-01-15"
        minimumDate="2021-02-01"
        onChange={jest.fn()}
      />,
    );

    fireEvent.press(screen.getByRole('button'));

    expect(screen.getByTestId('date-picker')).toHaveDisplayValue('2021-02-01');
  });
});
