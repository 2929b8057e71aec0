import type { Coordinates } from '../input';
import type { TourRole } from '../tours';

export interface Position extends Coordinates {
  accuracyM: number;
  /** When the position was measured. */
  at: string;
}

export interface PingInput extends Position {
  /** Made by the client. A ping is stored once per id. */
  id: string;
  tourId: string;
}

export interface LocationPing extends PingInput {
  userId: string;
  via: 'internet' | 'bluetooth';
}

/** A member whose position the caller may see. */
export interface VisibleMember {
  userId: string;
  fullName: string;
  phone: string | null;
  /** An admin who is assigned to the tour has the assigned role. */
  role: TourRole;
}

export const HELP_EVENT_TYPES = ['raise', 'answer', 'close'] as const;

export type HelpEventType = (typeof HELP_EVENT_TYPES)[number];

/** Every event repeats these, so that it can be authorised and routed before its alert's `raise` has arrived. */
export interface HelpAlertKey {
  tourId: string;
  /** The member who needs help. */
  requesterId: string;
  alertId: string;
}

export interface HelpEventInput extends HelpAlertKey {
  /** Made by the client. An event is stored once per id. */
  id: string;
  type: HelpEventType;
  at: string;
  /** The requester's position, on a `raise` only. */
  position: Position | null;
}

export interface HelpEvent extends HelpEventInput {
  senderId: string;
  senderName: string;
  via: LocationPing['via'];
}

export interface HelpAlert {
  raise: HelpEvent;
  /** Oldest first. */
  answers: HelpEvent[];
}
