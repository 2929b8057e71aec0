import type { Unsubscribe } from '../../../utils/createObservable';

export interface PushGateway {
  /** Asks for permission the first time. Returns the native push token, or null when notifications are off. */
  register: () => Promise<string | null>;
  /** Removes the delivered notifications and, where the system can do so offline, stops new ones until register(). */
  unregister: () => Promise<void>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Reports the route of each tapped notification, including the one that launched the app. */
  onOpen: (listener: (route: string) => void) => Unsubscribe;
}
