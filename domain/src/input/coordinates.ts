import { normalizeDigits } from './text';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

/** Accepts a point, a comma or the Arabic decimal separator. Returns null when `text` is not one number. */
export function parseDecimal(text: string): number | null {
  const decimalText = normalizeDigits(text).replace(/[,٫]/, '.').replace('−', '-').replace(/°$/, '');
  return /^[+-]?\d+(\.\d+)?$/.test(decimalText) ? Number(decimalText) : null;
}

/** Parses a pair as maps apps copy it: `21.4225, 39.8262`, `(21.4225,39.8262)` or `21,4225; 39,8262`. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const pairPattern = /^\(?([+−-]?\d+[.,٫]\d+)°? ?([NS])?[\s,;،]+([+−-]?\d+[.,٫]\d+)°? ?([EW])?\)?$/;
  const [, latText = '', latHemisphere, lngText = '', lngHemisphere] = pairPattern.exec(normalizeDigits(text)) ?? [];
  const lat = parseDecimal(latText);
  const lng = parseDecimal(lngText);
  if (lat === null || lng === null) return null;
  return { lat: latHemisphere === 'S' ? -lat : lat, lng: lngHemisphere === 'W' ? -lng : lng };
}

export function getCoordinates({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
