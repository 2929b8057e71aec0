export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  /** Reports the error's name, message and stack, and none of its other properties. */
  reportError: (error: unknown) => void;
}
