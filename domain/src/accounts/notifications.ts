import { createBooleanField, createObjectSchema, type InputSchema } from '../input';

export const NOTIFICATION_KINDS = [
  'announcement',
  'helpAlert',
  'directMessage',
  'groupMessage',
  'requestDecision',
  'documentReview',
  'sharedFile',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export type NotificationPreferences = Record<NotificationKind, boolean>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  announcement: true,
  helpAlert: true,
  directMessage: true,
  groupMessage: false,
  requestDecision: true,
  documentReview: true,
  sharedFile: true,
};

/** An omitted kind keeps its stored value. */
export const notificationPreferencesSchema: InputSchema<Partial<NotificationPreferences>> = createObjectSchema(
  Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, createBooleanField().optional()])),
);
