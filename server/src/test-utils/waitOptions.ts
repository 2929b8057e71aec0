/** For vi.waitUntil and expect.poll. The timeout is below the test's, so that a failure names the condition. */
export const WAIT_OPTIONS = { timeout: 45_000 };
