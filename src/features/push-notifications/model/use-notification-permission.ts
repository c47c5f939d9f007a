import { useQuery } from '@tanstack/react-query';

import { queryClient, TRANSIENT_QUERY_OPTIONS } from '@/shared/api';
import { getDevice, type NotificationPermission } from '@/shared/device';

import { syncPushToken } from './push-registration';

const QUERY_KEY = ['notification-permission'];

/** Read again on each return to the foreground, such as from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: () => getDevice().notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export async function requestNotificationPermission(): Promise<void> {
  queryClient.setQueryData(QUERY_KEY, await getDevice().notifications.requestPermission());
  await syncPushToken();
}
