export type AccountRouteParams = {
  Account: undefined;
};
