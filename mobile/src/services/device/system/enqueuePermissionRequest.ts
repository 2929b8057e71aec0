let lastRequest: Promise<unknown> = Promise.resolve();

/**
 * Runs `requestPermission` after every earlier request has settled. An Android activity holds one permission
 * listener, so the first of two overlapping requests would never settle.
 */
export function enqueuePermissionRequest<Result>(requestPermission: () => Promise<Result>): Promise<Result> {
  const request = Promise.allSettled([lastRequest]).then(() => requestPermission());
  lastRequest = request;
  return request;
}
