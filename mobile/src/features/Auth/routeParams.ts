export type AuthRouteParams = {
  SignIn: undefined;
  SignUp: undefined;
};
