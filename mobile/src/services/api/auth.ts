import type { AuthResponse, AuthTokens, LoginInput, PasswordResetInput, SignupInput } from '@qafila/domain';

import type { HttpClient } from './httpClient';

/** Sign-out goes ahead without the server's answer, so it must not wait long. */
const LOGOUT_TIMEOUT_MS = 4000;

export async function logInUser(http: HttpClient, input: LoginInput): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/login', input)).data;
}

export async function signUpUser(http: HttpClient, input: SignupInput): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/signup', input)).data;
}

export async function resetPassword(http: HttpClient, input: PasswordResetInput): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/reset-password', input)).data;
}

export async function revokeRefreshToken(http: HttpClient, refreshToken: string): Promise<void> {
  await http.post('/auth/revoke', { refreshToken });
}

export async function refreshTokens(http: HttpClient, refreshToken: string): Promise<AuthTokens> {
  return (await http.post<AuthTokens>('/auth/refresh', { refreshToken })).data;
}

export async function logOutUser(http: HttpClient): Promise<void> {
  await http.post('/auth/logout', {}, { timeout: LOGOUT_TIMEOUT_MS });
}
