import type { Hotel, TransportLeg } from '../content/types';
import type { CalendarDate } from '../dates';

export type StoredTourStatus = 'draft' | 'published' | 'closed';

export type TourStatus = StoredTourStatus | 'active' | 'finished';

export interface TourDates {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface TourSeats {
  quota: number;
  approvedCount: number;
}

export interface TourSummary extends TourDates, TourSeats {
  id: string;
  title: string;
  departureCity: string;
  priceText: string;
  availableSeatCount: number;
  status: TourStatus;
}

export interface Tour extends TourSummary {
  agencyId: string;
  agencyName: string;
  agencyPhone: string;
  description: string;
}

export interface ItineraryDay {
  day: number;
  titles: string[];
}

export type HotelSummary = Pick<Hotel, 'id' | 'city' | 'name' | 'checkIn' | 'checkOut'>;

export interface TourDetail extends Tour {
  hotels: HotelSummary[];
  itinerary: ItineraryDay[];
}

export const TOUR_ROLES = ['pilgrim', 'guide', 'leader', 'admin'] as const;
export type TourRole = (typeof TOUR_ROLES)[number];

export interface Membership {
  role: TourRole;
  canReviewDocs: boolean;
}

export type LegTimes = Pick<TransportLeg, 'departAt' | 'arriveAt'>;

/** A tour as one of its members sees it. */
export interface MemberTour extends Tour {
  membership: Membership;
  /** Input of getTourUtcOffset. */
  legTimes: LegTimes[];
  /** Always 0 for a pilgrim. */
  pendingRequestCount: number;
}

export interface TourFilterOptions {
  /** `YYYY-MM` */
  months: string[];
  departureCities: string[];
}
