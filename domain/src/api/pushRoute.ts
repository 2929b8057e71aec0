const PUSH_SCREENS = ['today', 'map', 'help', 'requests', 'chat', 'documents'] as const;

export type PushScreen = (typeof PUSH_SCREENS)[number];

/** The screen that a push notification opens. `recordId` selects a record on screens that show one. */
export interface PushTarget {
  screen: PushScreen;
  tourId: string;
  recordId?: string;
}

export function formatPushRoute({ screen, tourId, recordId }: PushTarget): string {
  return recordId ? `/tours/${tourId}/${screen}/${recordId}` : `/tours/${tourId}/${screen}`;
}

/** Returns null for a route that this app version does not support. */
export function parsePushRoute(route: string): PushTarget | null {
  const [, tourId, screenName, recordId] = /^\/tours\/([\w-]+)\/([\w-]+)(?:\/([\w-]+))?$/.exec(route) ?? [];
  const screen = PUSH_SCREENS.find((candidate) => candidate === screenName);
  return tourId && screen ? { screen, tourId, recordId } : null;
}
