export const common = {
  errors: {
    unknown: 'Something went wrong. Please try again.',
    offline: "You're offline. Check your connection and try again.",
    timeout: 'That took too long. Please try again.',
  },
} as const;
