export const DEFAULT_NOTIFICATION_PREFERENCES = {
  announcement: true,
  requestDecision: true,
  documentReview: true,
  sharedFile: true,
  directMessage: true,
  groupMessage: false,
  helpAlert: true,
};

export type NotificationKind = keyof typeof DEFAULT_NOTIFICATION_PREFERENCES;
