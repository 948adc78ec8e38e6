import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string; isCodeJustSent: boolean };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
