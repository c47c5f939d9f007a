import {
  getListOpenSosQueryKey,
  invalidateQueries,
  queryClient,
  subscribeToEventUpdates,
  subscribeToSocket,
  type Sos,
  type SosPage,
} from '@/shared/api';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';

function refetchOpenSos(): void {
  void invalidateQueries(getListOpenSosQueryKey());
}

/** Shows the change without waiting for a refetch, which a weak signal can delay. */
export function receiveSos(sos: Sos): void {
  queryClient.setQueryData<SosPage>(
    getListOpenSosQueryKey(),
    (page = { items: [], nextCursor: null }) => {
      const otherItems = page.items.filter(({ id }) => id !== sos.id);
      return { ...page, items: sos.resolvedAt ? otherItems : [sos, ...otherItems] };
    },
  );
  // This also cancels an older request, whose response would undo the change.
  refetchOpenSos();
}

export function startSosSync(): Unsubscribe {
  return combineSubscriptions(
    subscribeToSocket('sos:new', receiveSos),
    subscribeToEventUpdates('sos', refetchOpenSos),
    subscribeToEventUpdates('event', refetchOpenSos),
  );
}
