import { getCoordinates, getDistanceM, getHolyCity, type Coordinates, type HolyCity, type Hotel } from '@qafila/domain';

import type { MapRegion } from '../../services/device/map/MapViewProps';

export const CITY_CENTERS: Record<HolyCity, Coordinates> = {
  makkah: { lat: 21.4225, lng: 39.8262 },
  madinah: { lat: 24.4686, lng: 39.6111 },
};

/** About 700 m. */
const MIN_SPAN_DEGREES = 0.0065;
const SPAN_MARGIN_RATIO = 1.45;
const MAX_FITTED_DISTANCE_M = 5000;

/** Returns a region that shows all of `points`, which must not be empty. */
export function getBoundingRegion(points: Coordinates[]): MapRegion {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpan: Math.min(180, Math.max(MIN_SPAN_DEGREES, (north - south) * SPAN_MARGIN_RATIO)),
    lngSpan: Math.min(360, Math.max(MIN_SPAN_DEGREES, (east - west) * SPAN_MARGIN_RATIO)),
  };
}

/** Fits everyone. The hotel is included only when someone is near it, since the group may still be at home. */
export function getGroupRegion(positions: Coordinates[], hotel: Hotel | undefined): MapRegion {
  const hotelCoordinates = hotel && getCoordinates(hotel);
  if (positions.length === 0) {
    return getBoundingRegion([hotelCoordinates ?? CITY_CENTERS[hotel ? getHolyCity(hotel) : 'makkah']]);
  }
  const isHotelNear =
    hotelCoordinates && positions.some((position) => getDistanceM(position, hotelCoordinates) < MAX_FITTED_DISTANCE_M);
  return getBoundingRegion(isHotelNear ? [...positions, hotelCoordinates] : positions);
}
