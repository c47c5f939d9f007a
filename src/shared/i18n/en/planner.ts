export const planner = {
  errors: {},
} as const;
