export const notification = {
  errors: {},
} as const;
