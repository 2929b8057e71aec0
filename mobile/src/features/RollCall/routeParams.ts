import type { RollCall } from '../../services/local/rollCallStore';

export type RollCallRouteParams = {
  /** `isStarting` opens the sheet for a new roll call. */
  RollCalls: { tourId: string; isStarting?: boolean };
  RollCall: { rollCall: RollCall };
};
