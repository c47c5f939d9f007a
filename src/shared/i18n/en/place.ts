export const place = {
  errors: {},
} as const;
