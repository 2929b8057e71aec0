import type { Coordinates } from '@qafila/domain';
import { useState } from 'react';

import type { MapRegion } from '../../../services/device/map/MapViewProps';
import type { MapPerson } from '../mapPeople';
import { getRegionWithNearbyPoint } from '../mapRegions';

interface MapRegionOptions {
  groupRegion: MapRegion;
  hasPositions: boolean;
  selectedPerson: MapPerson | undefined;
  ownPosition: Coordinates | null;
}

/**
 * Holds the camera's region. It moves by itself only to a newly selected person, and to the group when its first
 * position arrives, so that a live ping never interrupts the user's own panning.
 */
export function useMapRegion({
  groupRegion,
  hasPositions,
  selectedPerson,
  ownPosition,
}: MapRegionOptions): [MapRegion, (region: MapRegion) => void] {
  const targetRegion = selectedPerson?.position
    ? getRegionWithNearbyPoint([selectedPerson.position], ownPosition)
    : groupRegion;
  const targetUserId = selectedPerson?.position && selectedPerson.userId;
  const [region, setRegion] = useState(targetRegion);
  const [previous, setPrevious] = useState({ targetUserId, hasPositions });

  if (previous.targetUserId !== targetUserId || previous.hasPositions !== hasPositions) {
    setPrevious({ targetUserId, hasPositions });
    if (targetUserId || !previous.hasPositions) setRegion(targetRegion);
  }

  return [region, setRegion];
}
