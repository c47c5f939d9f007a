import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderComponent } from '@test/support/render-component';

import { Text } from '../primitives/Text';
import { ActionSheet } from './ActionSheet';
import { confirmAction } from './confirmation-store';
import { ConfirmationHost } from './ConfirmationHost';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';
import { showToast } from './toast-store';
import { ToastHost } from './ToastHost';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('Sheet', () => {
  function createSheet(isOpen, onClose) {
    return (
      <Sheet isOpen={isOpen} title="Details" onClose={onClose}>
        <Text>Content</Text>
      </Sheet>
    );
  }

  it('renders nothing while closed', () => {
    renderComponent(createSheet(false, jest.fn()));

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('calls onClose when the user swipes it away', () => {
    const onClose = jest.fn();
    renderComponent(createSheet(true, onClose));

    fireEvent(screen.getByText('Content'), 'dismiss');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not call onClose when its parent closed it', () => {
    const onClose = jest.fn();
    renderComponent(createSheet(true, onClose));
    const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal).props;

    screen.rerender(createSheet(false, onClose));
    onDismiss();

    expect(onClose).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    it('consumes the back button and calls onClose', () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      const onClose = jest.fn();
      renderComponent(createSheet(true, onClose));
      const [, handleBackPress] = addEventListener.mock.lastCall;

      expect(handleBackPress()).toBe(true);
      expect(onClose).toHaveBeenCalledTimes(1);
    });
  }
});

it('ActionSheet closes before it runs the action', () => {
  const calls = [];
  const actions = [false, { label: 'Edit', onPress: () => calls.push('edit') }];
  renderComponent(
    <ActionSheet isOpen title="Event" actions={actions} onClose={() => calls.push('close')} />,
  );

  pressButton('Edit');

  expect(calls).toEqual(['close', 'edit']);
});

describe('OptionSheet', () => {
  function renderAndSearch(query, onChange) {
    const options = [
      { value: 'EUR', label: 'Euro' },
      { value: 'CHF', label: 'Swiss Franc' },
    ];
    renderComponent(
      <OptionSheet
        isOpen
        title="Currency"
        searchLabel="Search"
        options={options}
        value="EUR"
        onChange={onChange}
        onClose={jest.fn()}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Search'), query);
  }

  it('reports an option that was found by search', () => {
    const onChange = jest.fn();
    renderAndSearch('swiss', onChange);

    fireEvent.press(screen.getByRole('radio'));

    expect(onChange).toHaveBeenCalledWith('CHF');
  });

  it('shows an empty state when nothing matches', () => {
    renderAndSearch('yen', jest.fn());

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('confirmAction', () => {
  function requestConfirmation() {
    let result;
    act(() => {
      result = confirmAction({ title: 'Delete this expense?', confirmLabel: 'Delete' });
    });
    return result;
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('resolves a press on %s to %s', async (buttonName, expectedResult) => {
    renderComponent(<ConfirmationHost />);
    const result = requestConfirmation();

    pressButton(buttonName);

    expect(await result).toBe(expectedResult);
  });

  it('resolves to false when another call replaces it', async () => {
    renderComponent(<ConfirmationHost />);
    const firstResult = requestConfirmation();

    void requestConfirmation();

    expect(await firstResult).toBe(false);
  });
});

describe('showToast', () => {
  it('hides the message after its timeout', async () => {
    renderComponent(<ToastHost />);
    act(() => showToast('Link copied'));

    expect(screen.getByText('Link copied')).toBeOnTheScreen();
    await waitForElementToBeRemoved(() => screen.queryByText('Link copied'), { timeout: 20_000 });
  });

  it('runs the action and hides the toast', () => {
    const onPress = jest.fn();
    renderComponent(<ToastHost />);
    act(() => showToast('Expense deleted', { action: { label: 'Undo', onPress } }));

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Expense deleted')).toBeNull();
  });
});
