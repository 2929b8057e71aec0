export type RosterRouteParams = {
  Roster: { tourId: string };
};
