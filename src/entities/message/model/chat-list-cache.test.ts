import { InfiniteQueryObserver } from '@tanstack/react-query';

import { getListChatsQueryKey, queryClient } from '@/shared/api';

import { addMessageToChatList } from './chat-list-cache';

jest.mock('@/entities/participant/@x/message', () => ({
  findCachedParticipant: () => ({ displayName: 'Jonas' }),
}));
jest.mock('@/shared/session', () => ({ getSession: () => ({ userId: 'mira' }) }));

const CHAT_FIELDS = { lastSequence: 1, revision: 1, readSequence: 1, unreadCount: 0 };
const CHAT_LIST = {
  items: [
    { ...CHAT_FIELDS, id: 'chat-1', lastActivityAt: '2027-01-15T08:00:00.000Z' },
    { ...CHAT_FIELDS, id: 'chat-2', lastActivityAt: '2027-01-15T07:00:00.000Z' },
  ],
  nextCursor: null,
};
const MESSAGE = {
  chatId: 'chat-2',
  senderId: 'jonas',
  kind: 'text',
  state: 'sent',
  sequence: 2,
  revision: 2,
  sentAt: '2027-01-15T09:00:00.000Z',
};

const fetchList = jest.fn();
let observer;

const listChats = () => observer.getCurrentResult().data.pages[0].items;

beforeEach(async () => {
  jest.useFakeTimers();
  fetchList.mockResolvedValue(CHAT_LIST);
  observer = new InfiniteQueryObserver(queryClient, {
    queryKey: getListChatsQueryKey(),
    queryFn: fetchList,
    initialPageParam: null,
    getNextPageParam: () => null,
    retry: false,
  });
  observer.subscribe(() => undefined);
  await observer.refetch();
  fetchList.mockClear();
});

afterEach(() => {
  observer.destroy();
  queryClient.clear();
  jest.useRealTimers();
});

it('moves the chat of a new message to the top without a request', async () => {
  addMessageToChatList(MESSAGE);
  await jest.runAllTimersAsync();

  expect(listChats()).toMatchObject([{ id: 'chat-2', unreadCount: 1 }, { id: 'chat-1' }]);
  expect(fetchList).not.toHaveBeenCalled();
});

it('keeps a message that an older response lacks, without another request', async () => {
  void observer.refetch();

  addMessageToChatList(MESSAGE);
  await jest.runAllTimersAsync();

  expect(listChats()[0]).toMatchObject({ id: 'chat-2', unreadCount: 1 });
  expect(fetchList).toHaveBeenCalledTimes(1);
});

it('refetches once for several messages after a gap', async () => {
  addMessageToChatList({ ...MESSAGE, sequence: 3, revision: 3 });
  addMessageToChatList({ ...MESSAGE, sequence: 4, revision: 4 });
  await jest.runAllTimersAsync();

  expect(fetchList).toHaveBeenCalledTimes(1);
});

it('repeats a failed fetch on the next message', async () => {
  fetchList.mockRejectedValueOnce(new Error('injected failure'));
  await observer.refetch();

  addMessageToChatList(MESSAGE);
  await jest.runAllTimersAsync();

  expect(fetchList).toHaveBeenCalledTimes(2);
});
