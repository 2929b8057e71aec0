import type { Coordinates } from '@qafila/domain';

import type { PIN_COLORS } from '../../../theme/pinColors';

export type PinKind = keyof typeof PIN_COLORS;

export interface MapPin extends Coordinates {
  id: string;
  kind: PinKind;
  title: string;
  description: string;
}

/** A centre, and the least height and width to show around it, in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapViewProps {
  pins: MapPin[];
  selectedPinId?: string;
  /** Null hides the user's own dot. */
  ownPosition: Coordinates | null;
  /** The camera moves whenever this is a new object. */
  region: MapRegion;
  /** The heights that other views cover. */
  padding?: { top: number; bottom: number };
  onPressPin?: (pinId: string) => void;
  onPressMap: (coordinates: Coordinates) => void;
}
