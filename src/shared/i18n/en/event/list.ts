export const listText = {
  list: {
    title: 'Events',
    create: 'Create event',
    assistantPrompt: 'Describe a trip, get a plan',
    sections: {
      invites: 'Invitations',
      payments: 'Fees and refunds',
      live: 'Happening now',
      upcoming: 'Upcoming',
      ongoing: 'Ongoing',
      draft: 'Drafts',
      past: 'Past',
    },
    owed: "You're owed {{amount}}",
    owe: 'You owe {{amount}}',
    settled: 'Settled up',
    until: 'Until {{date}}',
    invitedBy: '{{name}} invited you',
    unread: '{{count}} new',
    empty: {
      title: 'Plan something',
      message: 'Keep the plan, the chat, the map and the costs in one place.',
      assistant: 'Plan with assistant',
      create: 'Create',
    },
  },
} as const;
