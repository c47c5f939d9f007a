import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/support/render-component';

import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';
import { Switch } from './Switch';
import { SwitchRow } from './SwitchRow';

describe('Button', () => {
  it('calls onPress without the press event', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it('ignores a press while loading', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

it.each([
  ['Switch', Switch],
  ['SwitchRow', SwitchRow],
])('%s reports the opposite value', (_name, Control) => {
  const onChange = jest.fn();
  renderComponent(<Control label="Paid event" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Paid event', checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

it('Checkbox reports the opposite value', () => {
  const onChange = jest.fn();
  renderComponent(<Checkbox label="Leo" isChecked onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Leo', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('SegmentedControl reports the pressed segment', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'equal', label: 'Equally' },
    { value: 'exact', label: 'Exact' },
  ];
  renderComponent(
    <SegmentedControl label="Split" options={options} value="equal" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', { checked: false }));

  expect(onChange).toHaveBeenCalledWith('exact');
});

it.each([
  ['min', 1],
  ['max', 3],
])('Stepper does not step past its %s', (_bound, value) => {
  const onChange = jest.fn();
  renderComponent(<Stepper label="shares" value={value} min={1} max={3} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Decrease shares' }));
  fireEvent.press(screen.getByRole('button', { name: 'Increase shares' }));

  expect(onChange.mock.calls).toEqual([[2]]);
});
