export const expense = {
  errors: {},
} as const;
