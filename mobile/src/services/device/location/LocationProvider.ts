import type { Position } from '@qafila/domain';

import type { Unsubscribe } from '../../../utils/createObservable';

/** `undetermined` until the user has been asked. `servicesOff` is the phone's own location switch. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'servicesOff';

/** Android shows it for as long as background updates run. */
export interface LocationNotification {
  title: string;
  body: string;
}

/** The system keeps the app running until the promise settles. */
export type PositionListener = (position: Position) => Promise<void>;

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission prompt, where the system still allows one. */
  requestAccess: () => Promise<LocationAccess>;
  /** Never prompts. After `timeoutMs` it falls back to a recent position, and to null when there is none. */
  getPosition: (timeoutMs: number) => Promise<Position | null>;
  /** Call in the foreground. Updates then arrive about once a minute, with or without the UI. */
  startBackgroundUpdates: (notification: LocationNotification) => Promise<void>;
  stopBackgroundUpdates: () => Promise<void>;
  /** Only the most recently added listener receives an update. */
  onBackgroundUpdate: (listener: PositionListener) => Unsubscribe;
}
