export const COUNTER_KINDS = ['tawaf', 'sai'] as const;

export type CounterKind = (typeof COUNTER_KINDS)[number];

/** A tawaf has seven circuits, and a sa'i seven laps. */
export const TOTAL_LAP_COUNT = 7;

/** One count of a tawaf or a sa'i. It is stored on the phone only. */
export interface TawafSession {
  id: number;
  kind: CounterKind;
  count: number;
  startedAt: string;
  finishedAt: string | null;
}

/** `lapNumber` starts at 1. */
export function getSaiDirection(lapNumber: number): 'safaToMarwah' | 'marwahToSafa' {
  return lapNumber % 2 === 1 ? 'safaToMarwah' : 'marwahToSafa';
}
