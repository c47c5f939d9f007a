import { buildMessageRows } from './message-rows';

const buildInstant = (minute) => new Date(2027, 0, 15, 12, minute).toISOString();

function buildMessages(...overridesList) {
  return overridesList.map(({ minute = 0, ...overrides }, index) => ({
    id: `message-${index + 1}`,
    sequence: index + 1,
    kind: 'text',
    state: 'sent',
    senderId: 'jonas',
    sentAt: buildInstant(minute),
    ...overrides,
  }));
}

function buildEntry(messageId) {
  return { createdAt: buildInstant(0), payload: { input: { id: messageId, kind: 'text' } } };
}

function buildRows(messages, overrides = {}) {
  return buildMessageRows({ messages, entries: [], userId: 'mira', ...overrides });
}

describe('buildMessageRows', () => {
  it('groups consecutive messages of one sender', () => {
    const rows = buildRows(buildMessages({}, { minute: 5 }, { minute: 5, senderId: 'leo' }));

    expect(rows.map((row) => row.isGroupStart)).toEqual([true, false, true]);
    expect(rows.map((row) => row.isGroupEnd)).toEqual([false, true, true]);
  });

  it.each([
    ['more than 5 minutes', [{}, { minute: 6 }]],
    ['a system message', [{ kind: 'system', payload: { type: 'callStarted' } }, {}]],
  ])('starts a group after %s', (_name, overridesList) => {
    const rows = buildRows(buildMessages(...overridesList));

    expect(rows[1].isGroupStart).toBe(true);
  });

  it("adds a day divider at the device's midnight", () => {
    const rows = buildRows(buildMessages({}, { minute: 719 }, { minute: 720 }));

    expect(rows.map((row) => row.hasDayDivider)).toEqual([true, false, true]);
  });

  it('puts the unread divider before the first unread message of another person', () => {
    const messages = buildMessages(
      {},
      { senderId: 'mira' },
      { kind: 'system', payload: { type: 'callStarted' } },
      {},
      {},
    );

    const rows = buildRows(messages, {
      readSnapshot: { readSequence: 1, openedAt: buildInstant(1) },
    });

    expect(rows.map((row) => row.hasUnreadDivider)).toEqual([false, false, false, true, false]);
  });

  it('adds no unread divider for a message that was sent while the chat was open', () => {
    const readSnapshot = { readSequence: 0, openedAt: buildInstant(0) };

    const rows = buildRows(buildMessages({ minute: 1 }), { readSnapshot });

    expect(rows[0].hasUnreadDivider).toBe(false);
  });

  it('appends only the entries whose messages have not arrived', () => {
    const entries = [buildEntry('message-1'), buildEntry('message-2')];

    const rows = buildRows(buildMessages({ senderId: 'mira' }), { entries });

    expect(rows.map((row) => row.entry)).toEqual([undefined, entries[1]]);
  });

  it('leaves the visible rows unchanged when an older page arrives', () => {
    const messages = buildMessages({}, {}, {}, {});

    const rows = buildRows(messages.slice(1), { hasOlderMessages: true });

    expect(rows).toEqual(buildRows(messages).slice(2));
  });
});
