import { getSaiDirection, TOTAL_LAP_COUNT, type CounterKind } from '@qafila/domain';
import type { TFunction } from 'i18next';

/** Returns the counter's state as a screen reader speaks it. */
export function describeCount(t: TFunction, kind: CounterKind, count: number): string {
  const progress = t(`rituals.${kind}.progress`, { done: count, total: TOTAL_LAP_COUNT });
  if (count === TOTAL_LAP_COUNT) return `${progress}. ${t(`rituals.${kind}.finished`)}`;
  if (kind === 'tawaf') return progress;
  return `${progress}. ${t(`rituals.sai.${getSaiDirection(count + 1)}`)}`;
}
