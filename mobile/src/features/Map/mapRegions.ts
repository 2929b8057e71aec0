import {
  getCoordinates,
  getDistanceM,
  getHolyCity,
  HOLY_CITY_COORDINATES,
  type Coordinates,
  type Hotel,
} from '@qafila/domain';

import type { MapRegion } from '../../services/device/map/MapViewProps';

/** About 700 m. */
const MIN_SPAN_DEGREES = 0.0065;
const SPAN_MARGIN_RATIO = 1.45;
const MAX_NEARBY_DISTANCE_M = 5000;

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

/** Shows `extraPoint` too, unless it is so far from `points` that their streets would be lost. */
export function getRegionWithNearbyPoint(points: Coordinates[], extraPoint: Coordinates | null): MapRegion {
  const isNearby = extraPoint && points.some((point) => getDistanceM(point, extraPoint) < MAX_NEARBY_DISTANCE_M);
  return getBoundingRegion(isNearby ? [...points, extraPoint] : points);
}

/** Shows everyone, or else the hotel, or else its city. */
export function getGroupRegion(positions: Coordinates[], hotel: Hotel | undefined): MapRegion {
  const hotelCoordinates = hotel ? getCoordinates(hotel) : null;
  if (positions.length > 0) return getRegionWithNearbyPoint(positions, hotelCoordinates);
  return getBoundingRegion([hotelCoordinates ?? HOLY_CITY_COORDINATES[hotel ? getHolyCity(hotel) : 'makkah']]);
}
