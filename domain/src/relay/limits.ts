import { DAY_MS } from '../dates';

export const RELAY_LIMITS = {
  hopCount: 3,
  /** Unicode code points. */
  textLength: 500,
  envelopeAgeMs: DAY_MS,
  /** Holds `textLength` four-byte characters with the header and signature. */
  envelopeBytes: 3072,
  uploadBatchSize: 20,
} as const;
