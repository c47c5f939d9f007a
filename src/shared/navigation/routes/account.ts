import type { CodeRecipient } from '../../api';

export type AccountRoutes = {
  SignIn: undefined;
  VerifyCode: CodeRecipient;
  ProfileSetup: undefined;
  EditProfile: undefined;
};
