export const LOCALES = ['en', 'ar', 'tr', 'id'] as const;

export type Locale = (typeof LOCALES)[number];

export const AGENCY_ROLES = ['staff', 'admin'] as const;

export type AgencyRole = (typeof AGENCY_ROLES)[number];

export type UserRole = 'pilgrim' | AgencyRole;

export interface User {
  id: string;
  fullName: string;
  email: string | null;
  phone: string | null;
  role: UserRole;
  agencyId: string | null;
  locale: Locale;
  createdAt: string;
}

export interface Agency {
  id: string;
  name: string;
  contactPhone: string;
}

export type AgencyMember = Pick<User, 'id' | 'fullName' | 'email' | 'phone' | 'role'>;

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface AuthResponse extends AuthTokens {
  user: User;
}

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];
