export const call = {
  title: 'Group call',
  start: 'Start a call',
  join: 'Join call',
  return: 'Return to call',
  tryAgain: 'Try again',
  joining: 'Joining…',
  reconnecting: 'Reconnecting…',
  you: 'You',
  memberCount_one: '{{count}} person',
  memberCount_other: '{{count}} people',
  waiting: {
    title: 'Waiting for others',
    message: 'The group can join from the chat. The call goes on if you leave this screen.',
  },
  empty: {
    title: 'No one is on a call',
    message: 'Start one, and up to 8 people from this event can talk.',
  },
  status: {
    connected: 'In the call',
    speaking: 'Speaking',
    muted: 'Muted',
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    failed: "Can't connect",
  },
  peerFailure:
    "Your audio isn't reaching {{names}}. We'll keep trying. Switching between Wi-Fi and mobile data can help.",
  controls: {
    mute: 'Mute',
    unmute: 'Unmute',
    speaker: 'Speaker',
    leave: 'Leave',
    leaveLabel: 'Leave call',
  },
  banner: { title: 'Call in progress', join: 'Join', joinLabel: 'Join the call with {{names}}' },
  switchCall: {
    title: 'Leave your current call?',
    message: 'You can be in one call at a time.',
    confirm: 'Switch calls',
  },
  notification: {
    channel: 'Ongoing call',
    title: "You're in a group call",
    text: 'Tap to return to Wayfolk.',
  },
  failures: {
    microphoneDenied: {
      title: 'Microphone access is off',
      message:
        'Allow the microphone in Settings so the group can hear you. The chat works without it.',
    },
    microphoneUnavailable: {
      title: "Couldn't use the microphone",
      message: 'Another app or a phone call may be using it. End that and try again.',
    },
    full: {
      title: 'This call is full',
      message: 'A call has room for 8 people. You can join when someone leaves.',
    },
    joinFailed: {
      title: "Couldn't connect the call",
      message: 'Check your connection and try again.',
    },
    connectionLost: {
      title: 'The call dropped',
      message: 'Your connection was gone for too long. Try again when you have a signal.',
    },
    replaced: { title: 'You joined on another device', message: 'The call goes on there.' },
    removed: {
      title: "You're no longer in this event",
      message: 'Only its participants can be in its call.',
    },
  },
  errors: {},
} as const;
