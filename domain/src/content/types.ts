import type { CalendarDate, OffsetDateTime } from '../dates';
import type { OptionalCoordinates } from '../input';
import type { RitualContent } from '../rituals/types';

interface TourRecord {
  id: string;
  tourId: string;
}

export interface ProgrammeItem extends TourRecord, OptionalCoordinates {
  day: number;
  /** `HH:mm` on the wall clock where the group is. */
  time: string;
  title: string;
  place: string | null;
}

export interface Hotel extends TourRecord, OptionalCoordinates {
  city: string;
  name: string;
  address: string;
  arabicName: string | null;
  arabicAddress: string | null;
  checkIn: CalendarDate;
  checkOut: CalendarDate;
}

export const TRANSPORT_KINDS = ['flight', 'bus', 'train'] as const;

export type TransportKind = (typeof TRANSPORT_KINDS)[number];

export interface TransportLeg extends TourRecord {
  kind: TransportKind;
  carrier: string;
  number: string;
  from: string;
  to: string;
  departAt: OffsetDateTime;
  arriveAt: OffsetDateTime;
}

export interface Announcement extends TourRecord {
  /** Null after the author's account is deleted. */
  authorId: string | null;
  authorName: string | null;
  title: string;
  body: string;
  createdAt: string;
}

export const STAFF_ROLES = ['leader', 'guide'] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];

export interface TourStaff {
  userId: string;
  fullName: string;
  phone: string | null;
  staffRole: StaffRole;
  canReviewDocs: boolean;
}

/** Announcements are newest first, staff start with the leaders, and the other lists are chronological. */
export interface TourContent {
  revision: number;
  programme: ProgrammeItem[];
  hotels: Hotel[];
  legs: TransportLeg[];
  announcements: Announcement[];
  rituals: RitualContent[];
  staff: TourStaff[];
}
