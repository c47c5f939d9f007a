export const plan = {
  errors: {},
} as const;
