import type { Traveller } from '@qafila/domain';
import type { TFunction } from 'i18next';

export function getTravellerName(t: TFunction, { fullName, seatIndex }: Traveller): string {
  return fullName ?? t('roster.unnamedCompanion', { number: seatIndex });
}
