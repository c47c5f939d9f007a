export type AccountRoutes = { SignIn: undefined };
