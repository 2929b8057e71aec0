export type ToursRouteParams = {
  TourDetail: { tourId: string };
};
