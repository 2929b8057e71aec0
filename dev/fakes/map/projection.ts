import type { Coordinates } from '@qafila/domain';

export const METRES_PER_DEGREE = 111_195;

/** Distances to the east and to the south, which are a screen's axes. */
export interface Offset {
  x: number;
  y: number;
}

export function getMetresPerLngDegree({ lat }: Coordinates): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the offset of `target` from `origin`, in an equirectangular projection with `scale` units per metre. */
export function projectCoordinates(origin: Coordinates, target: Coordinates, scale: number): Offset {
  return {
    x: (target.lng - origin.lng) * getMetresPerLngDegree(origin) * scale,
    y: (origin.lat - target.lat) * METRES_PER_DEGREE * scale,
  };
}

/** Moves `origin` by an offset in metres. */
export function offsetCoordinates(origin: Coordinates, { x, y }: Offset): Coordinates {
  return { lat: origin.lat - y / METRES_PER_DEGREE, lng: origin.lng + x / getMetresPerLngDegree(origin) };
}
