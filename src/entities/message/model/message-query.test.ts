import { listMessages, queryClient } from '@/shared/api';

import { receiveMessage, retainMessageCaches, syncMessages } from './message-query';

jest.mock('@/shared/api', () => ({
  ...jest.requireActual('@/shared/api'),
  listMessages: jest.fn(),
}));

const CHAT_ID = 'chat-1';

function buildMessage(sequence) {
  return { id: `message-${sequence}`, chatId: CHAT_ID, sequence, revision: sequence };
}

function mockNextPage(sequences, nextCursor = null) {
  const page = { items: sequences.map(buildMessage), revision: Math.max(...sequences), nextCursor };
  listMessages.mockResolvedValueOnce(page);
}

/** Resolves after the mocked requests, which settle in microtasks. */
async function getSettledSequences() {
  await new Promise((resolve) => setTimeout(resolve));
  return queryClient.getQueryData(['messages', CHAT_ID])?.messages.map(({ sequence }) => sequence);
}

async function loadFirstMessage() {
  mockNextPage([1]);
  await syncMessages(CHAT_ID, 1);
  listMessages.mockClear();
}

afterEach(() => {
  queryClient.clear();
  listMessages.mockReset();
});

describe('receiveMessage', () => {
  it('sends no request for the next revision', async () => {
    await loadFirstMessage();

    receiveMessage(buildMessage(2));

    expect(await getSettledSequences()).toEqual([1, 2]);
    expect(listMessages).not.toHaveBeenCalled();
  });

  it('fetches from the cursor after a gap', async () => {
    await loadFirstMessage();
    mockNextPage([2, 3]);

    receiveMessage(buildMessage(3));

    expect(await getSettledSequences()).toEqual([1, 2, 3]);
    expect(listMessages).toHaveBeenCalledWith(CHAT_ID, { afterRevision: 1, limit: 200 });
  });

  it('keeps a message that arrives while changes are being fetched', async () => {
    await loadFirstMessage();
    mockNextPage([2]);
    listMessages.mockReturnValueOnce(new Promise(() => undefined));
    void syncMessages(CHAT_ID, 2);

    receiveMessage(buildMessage(3));

    expect(await getSettledSequences()).toEqual([1, 2, 3]);
  });

  it('fetches a message that arrives while the first page is being fetched', async () => {
    mockNextPage([1]);
    mockNextPage([2]);
    void syncMessages(CHAT_ID, 1);

    receiveMessage(buildMessage(2));

    expect(await getSettledSequences()).toEqual([1, 2]);
  });
});

describe('syncMessages', () => {
  it('replaces the cache with the newest page when the changes exceed one page', async () => {
    await loadFirstMessage();
    mockNextPage([2, 3], 'next-cursor');
    mockNextPage([900, 899]);

    await syncMessages(CHAT_ID, 900);

    expect(await getSettledSequences()).toEqual([899, 900]);
  });

  it('drops the messages that a database restore lost', async () => {
    await loadFirstMessage();
    listMessages.mockResolvedValue({ items: [], revision: 1_000_000, nextCursor: null });

    await syncMessages(CHAT_ID, 1_000_000);

    expect(await getSettledSequences()).toEqual([]);
  });
});

describe('retainMessageCaches', () => {
  it('removes the messages of a chat that is not listed', async () => {
    await loadFirstMessage();

    retainMessageCaches(['chat-2']);

    expect(await getSettledSequences()).toBeUndefined();
  });
});
