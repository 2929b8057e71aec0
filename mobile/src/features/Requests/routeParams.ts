export type RequestsRouteParams = {
  MyRequests: undefined;
  RequestsReview: { tourId: string };
};
