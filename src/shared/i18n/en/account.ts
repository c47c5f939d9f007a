export const account = {
  errors: {},
} as const;
