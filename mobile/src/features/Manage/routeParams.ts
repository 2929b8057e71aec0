import type { Announcement, Hotel, ProgrammeItem, Tour, TransportLeg } from '@qafila/domain';

/** A form receives the record to edit as a snapshot, so that a live update does not change it under the user. */
export type ManageRouteParams = {
  TourHub: { tourId: string };
  TourForm: { tour?: Tour };
  DuplicateTour: { tour: Tour };
  HotelList: { tourId: string };
  HotelForm: { tourId: string; hotel?: Hotel };
  LegList: { tourId: string };
  LegForm: { tourId: string; leg?: TransportLeg };
  ProgrammeItemForm: { tourId: string; day: number; item?: ProgrammeItem };
  AnnouncementForm: { tourId: string; announcement?: Announcement };
};
