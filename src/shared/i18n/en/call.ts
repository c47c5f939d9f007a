export const call = {
  errors: {},
} as const;
