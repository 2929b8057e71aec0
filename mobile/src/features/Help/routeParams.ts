export type HelpRouteParams = {
  Help: { tourId: string };
  ShowDriver: { tourId: string; hotelId: string };
};
