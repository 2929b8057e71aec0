import type { SharedFile, Traveller } from '@qafila/domain';
import type { TFunction } from 'i18next';

export function getTravellerName(t: TFunction, { fullName, seatIndex }: Traveller): string {
  return fullName ?? t('documents.companion.unnamed', { number: seatIndex });
}

export function findTravellerName(t: TFunction, travellers: Traveller[], travellerId: string): string | undefined {
  const traveller = travellers.find(({ id }) => id === travellerId);
  return traveller && getTravellerName(t, traveller);
}

/** Names a companion's account holder. Returns undefined for the account holder. */
export function getPartyText(t: TFunction, { seatIndex, accountHolderName }: Traveller): string | undefined {
  return seatIndex === 0 ? undefined : t('documents.companion.party', { name: accountHolderName });
}

export function getRecipientName(
  t: TFunction,
  travellers: Traveller[],
  { travellerId }: SharedFile,
): string | undefined {
  return travellerId === null ? t('documents.files.wholeGroup') : findTravellerName(t, travellers, travellerId);
}
