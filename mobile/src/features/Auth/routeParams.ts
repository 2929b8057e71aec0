export type AuthRouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { identifier: string };
};
