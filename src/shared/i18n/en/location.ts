export const location = {
  service: {
    title: 'Sharing your location',
    body: 'Your group can see you on the map. Tap to stop.',
  },
  errors: {},
} as const;
