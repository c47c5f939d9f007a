export const event = {
  errors: {},
} as const;
