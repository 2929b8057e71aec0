export type AccountRouteParams = {
  Account: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  JoinAgency: undefined;
  Settings: undefined;
  Notifications: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};
