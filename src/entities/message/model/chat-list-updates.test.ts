import { applyMessage, applyMute, applyReadMarker } from './chat-list-updates';

const NAMES = { mira: 'Mira', jonas: 'Jonas' };
const VIEWER = { userId: 'mira', findName: (_eventId, userId) => NAMES[userId] };

function buildMessage(fields) {
  return {
    id: 'message-6',
    chatId: 'chat-1',
    senderId: 'jonas',
    kind: 'text',
    state: 'sent',
    sequence: 6,
    revision: 9,
    sentAt: '2027-01-15T08:00:00.000Z',
    ...fields,
  };
}

const LAST_MESSAGE = buildMessage({ id: 'message-5', sequence: 5, revision: 8 });
const CHAT = {
  id: 'chat-1',
  eventId: 'event-1',
  lastSequence: 5,
  revision: 8,
  readSequence: 3,
  unreadCount: 2,
  isMuted: false,
  preview: { message: LAST_MESSAGE, senderName: 'Jonas', subjectName: null },
};
const SIDE_CHAT = { ...CHAT, id: 'message-5', parentMessage: LAST_MESSAGE };

describe('applyMessage', () => {
  it('previews a new message and counts it as unread', () => {
    const message = buildMessage();

    expect(applyMessage([CHAT], message, VIEWER)).toEqual([
      {
        ...CHAT,
        lastSequence: 6,
        revision: 9,
        unreadCount: 3,
        lastActivityAt: '2027-01-15T08:00:00.000Z',
        preview: { message, senderName: 'Jonas', subjectName: null },
      },
    ]);
  });

  it('counts a repeated message once', () => {
    const chats = applyMessage([CHAT], buildMessage(), VIEWER);

    expect(applyMessage(chats, buildMessage(), VIEWER)).toEqual(chats);
  });

  it.each([
    ["the user's own message", { senderId: 'mira' }],
    ['a system message', { kind: 'system', payload: { type: 'callStarted' } }],
    ['a cancelled upload', { kind: 'media', state: 'cancelled' }],
  ])('does not count %s', (_description, fields) => {
    expect(applyMessage([CHAT], buildMessage(fields), VIEWER)[0].unreadCount).toBe(2);
  });

  it('does not count a message that the read marker has already passed', () => {
    const chat = { ...CHAT, readSequence: 6, unreadCount: 0 };

    expect(applyMessage([chat], buildMessage(), VIEWER)[0].unreadCount).toBe(0);
  });

  it('names the person that a system message is about', () => {
    const payload = { type: 'participantPromoted', userId: 'mira' };

    const [chat] = applyMessage([CHAT], buildMessage({ kind: 'system', payload }), VIEWER);

    expect(chat.preview.subjectName).toBe('Mira');
  });

  it('shows an edit in the preview and in the side chat that quotes the message', () => {
    const message = { ...LAST_MESSAGE, revision: 9, body: 'At 9' };

    expect(applyMessage([CHAT, SIDE_CHAT], message, VIEWER)).toEqual([
      { ...CHAT, revision: 9, preview: { ...CHAT.preview, message } },
      { ...SIDE_CHAT, parentMessage: message },
    ]);
  });

  it('changes only the revision for a change to an earlier message', () => {
    const message = buildMessage({ id: 'message-2', sequence: 2 });

    expect(applyMessage([CHAT], message, VIEWER)).toEqual([{ ...CHAT, revision: 9 }]);
  });

  it.each([
    ['a gap in the revisions', { revision: 10 }],
    ['an unlisted chat', { chatId: 'chat-2' }],
    ['an unknown sender', { senderId: 'noor' }],
  ])('returns undefined for %s', (_description, fields) => {
    expect(applyMessage([CHAT], buildMessage(fields), VIEWER)).toBeUndefined();
  });
});

describe('applyReadMarker', () => {
  it('clears the count at the last message', () => {
    expect(applyReadMarker([CHAT], { chatId: 'chat-1', sequence: 5 })).toEqual([
      { ...CHAT, readSequence: 5, unreadCount: 0 },
    ]);
  });

  it('ignores a marker before the current one', () => {
    expect(applyReadMarker([CHAT], { chatId: 'chat-1', sequence: 2 })).toEqual([CHAT]);
  });

  it('returns undefined when unread messages may follow the marker', () => {
    expect(applyReadMarker([CHAT], { chatId: 'chat-1', sequence: 4 })).toBeUndefined();
  });
});

describe('applyMute', () => {
  it('mutes the chats of the same event only', () => {
    const otherChat = { ...CHAT, id: 'chat-2', eventId: 'event-2' };

    const chats = applyMute([CHAT, SIDE_CHAT, otherChat], 'chat-1', true);

    expect(chats.map((chat) => chat.isMuted)).toEqual([true, true, false]);
  });
});
