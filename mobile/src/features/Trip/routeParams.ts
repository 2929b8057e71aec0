export const TRIP_SECTIONS = ['today', 'hotel', 'transport', 'prayers', 'staff'] as const;

export type TripSection = (typeof TRIP_SECTIONS)[number];

export type TripRouteParams = {
  Programme: { tourId: string };
  Announcements: { tourId: string };
};
