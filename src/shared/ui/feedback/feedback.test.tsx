import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/support/render-component';

import { ApiError } from '../../api';
import { Text } from '../primitives/Text';
import { OfflineBanner } from './OfflineBanner';
import { PermissionNotice } from './PermissionNotice';
import { ProgressBar } from './ProgressBar';
import { ProgressRing } from './ProgressRing';
import { QueryState } from './QueryState';
import { ListSkeleton } from './Skeleton';

describe('QueryState', () => {
  const serverError = new ApiError({ code: 'internal_error', message: 'query failed' }, 500);

  function renderQueryState(query) {
    renderComponent(
      <QueryState query={{ fetchStatus: 'idle', ...query }} skeleton={<ListSkeleton />}>
        {(title) => <Text>{title}</Text>}
      </QueryState>,
    );
  }

  it('shows the skeleton during the first fetch', () => {
    renderQueryState({ fetchStatus: 'fetching' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['is running', { fetchStatus: 'fetching' }],
    ['is paused', { fetchStatus: 'paused' }],
    ['has failed', { error: serverError }],
  ])('shows cached data when a refetch %s', (_state, query) => {
    renderQueryState({ data: 'Alps', ...query });

    expect(screen.getByText('Alps')).toBeOnTheScreen();
  });

  it('shows the offline state when paused without data', () => {
    renderQueryState({ fetchStatus: 'paused' });

    expect(screen.getByText('No signal')).toBeOnTheScreen();
  });

  it('shows the sentence for the error code', () => {
    renderQueryState({ error: serverError });

    expect(
      screen.getByText('Something went wrong on our side. Please try again.'),
    ).toBeOnTheScreen();
  });

  it('refetches on Retry', () => {
    const refetch = jest.fn();
    renderQueryState({ error: serverError, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('hides cached data after a 404', () => {
    const error = new ApiError({ code: 'event_not_found', message: 'event not found' }, 404);

    renderQueryState({ data: 'Alps', error });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Alps')).toBeNull();
  });
});

describe('OfflineBanner', () => {
  afterAll(() => onlineManager.setOnline(true));

  it('appears when the connection drops', () => {
    renderComponent(<OfflineBanner />);
    expect(screen.queryByText(/offline/)).toBeNull();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText("You're offline. Changes will send later.")).toBeOnTheScreen();
  });
});

it('PermissionNotice opens the system settings', () => {
  const openSettings = jest.fn();
  renderComponent(<PermissionNotice title="Camera" message="For receipts" />, { openSettings });

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe.each([
  ['ProgressBar', ProgressBar],
  ['ProgressRing', ProgressRing],
])('%s', (_name, Progress) => {
  it.each([
    [0.617, 62],
    [1.4, 100],
    [NaN, 0],
  ])('reports progress %d as %d percent', (progress, expectedPercent) => {
    renderComponent(<Progress label="Upload" progress={progress} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
  });
});
