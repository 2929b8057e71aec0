/** Text limits count Unicode code points. */
export const LIMITS = {
  nameLength: 120,
  addressLength: 300,
  noteLength: 1000,
  bodyLength: 4000,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  quota: 1000,
  companionCount: 5,
  tourDayCount: 60,
  /** Per tour, for each kind of content. */
  contentItemCount: 1000,
  jsonBytes: 256 * 1024,
  failedAttemptCount: 10,
  failedAttemptWindowSeconds: 15 * 60,
} as const;
