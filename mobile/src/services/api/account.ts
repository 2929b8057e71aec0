import type { DeviceInput, User } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function fetchCurrentUser(http: HttpClient): Promise<User> {
  return (await http.get<User>('/me')).data;
}

export async function registerDevice(http: HttpClient, device: DeviceInput): Promise<void> {
  await http.put('/me/device', device);
}
