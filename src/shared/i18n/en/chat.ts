export const chat = {
  errors: {},
} as const;
