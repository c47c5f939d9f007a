export const notification = {
  channels: { default: 'Messages and updates', sos: 'SOS alerts' },
  prompt: {
    title: "Don't miss your group",
    message: 'Get notified about new messages, changes of plan and SOS alerts.',
    allow: 'Turn on notifications',
    dismiss: 'Not now',
  },
  denied: {
    title: 'Notifications are off',
    message: "You won't hear about messages or SOS alerts while Wayfolk is closed.",
  },
  errors: {},
} as const;
