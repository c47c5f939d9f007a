export const staff = {
  errors: {},
} as const;
