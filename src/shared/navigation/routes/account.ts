import type { CodeChannel, CodeRecipient } from '../../api';

export type AccountRoutes = {
  SignIn: undefined;
  SignInAddress: { channel: CodeChannel };
  VerifyCode: CodeRecipient;
  ProfileSetup: undefined;
  EditProfile: undefined;
  SignInMethods: undefined;
  AddAddress: { channel: CodeChannel };
  ConfirmAddress: CodeRecipient;
  NotificationSettings: undefined;
  BlockedPeople: undefined;
  Verification: undefined;
  DeleteAccount: undefined;
  Licences: undefined;
};
