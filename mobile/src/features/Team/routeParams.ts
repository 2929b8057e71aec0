export type TeamRouteParams = {
  Team: undefined;
  TourStaff: { tourId: string };
};
