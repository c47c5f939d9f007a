export const sos = {
  errors: {},
} as const;
