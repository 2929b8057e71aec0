import type {
  AccountDeletionInput,
  DeviceInput,
  NotificationPreferences,
  PasswordChangeInput,
  ProfileInput,
  User,
} from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function fetchCurrentUser(http: HttpClient): Promise<User> {
  return (await http.get<User>('/me')).data;
}

export async function updateProfile(http: HttpClient, changedFields: Partial<ProfileInput>): Promise<User> {
  return (await http.patch<User>('/me', changedFields)).data;
}

export async function changePassword(http: HttpClient, input: PasswordChangeInput): Promise<void> {
  await http.put('/me/password', input);
}

export async function deleteCurrentUser(http: HttpClient, input: AccountDeletionInput): Promise<void> {
  await http.delete('/me', { data: input });
}

export async function redeemInvitation(http: HttpClient, code: string): Promise<void> {
  await http.post('/me/invitation', { code });
}

export async function fetchNotificationPreferences(http: HttpClient): Promise<NotificationPreferences> {
  return (await http.get<NotificationPreferences>('/me/notification-preferences')).data;
}

export async function updateNotificationPreferences(
  http: HttpClient,
  changedPreferences: Partial<NotificationPreferences>,
): Promise<void> {
  await http.patch('/me/notification-preferences', changedPreferences);
}

export async function registerDevice(http: HttpClient, device: DeviceInput): Promise<void> {
  await http.put('/me/device', device);
}
