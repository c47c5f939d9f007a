export const location = {
  errors: {},
} as const;
