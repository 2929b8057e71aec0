export interface DeliveredPush {
  token: string;
  title: string;
  body: string;
  route: string;
}
