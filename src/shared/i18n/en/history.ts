export const history = {
  errors: {},
} as const;
