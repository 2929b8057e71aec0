import type { User } from '../accounts';
import type { TourSummary } from '../tours';

export const REQUEST_STATUSES = ['pending', 'waitlisted', 'approved', 'rejected', 'cancelled'] as const;

export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export interface JoinRequest {
  id: string;
  tourId: string;
  userId: string;
  companions: number;
  note: string;
  status: RequestStatus;
  reason: string | null;
  createdAt: string;
  decidedAt: string | null;
}

/** A request as its applicant sees it. */
export interface OwnJoinRequest extends JoinRequest {
  tour: TourSummary;
}

/** A request as the tour's staff see it. */
export interface ReceivedJoinRequest extends JoinRequest {
  applicant: Pick<User, 'fullName' | 'email' | 'phone'>;
}
