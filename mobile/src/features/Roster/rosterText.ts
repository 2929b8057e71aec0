import type { RosterParty } from '@qafila/domain';
import type { TFunction } from 'i18next';

import { joinDetails } from '../../utils/joinDetails';

/** 45 travellers · 23 parties */
export function formatRosterSize(t: TFunction, parties: RosterParty[]): string {
  return joinDetails(
    t('roster.travellerCount', { count: parties.flatMap(({ travellers }) => travellers).length }),
    t('roster.partyCount', { count: parties.length }),
  );
}

/** last seen 3 min ago · no phone number */
export function formatContactStatus(t: TFunction, { phone }: RosterParty, pingAgeText: string | undefined): string {
  return joinDetails(
    pingAgeText ? t('map.lastSeen', { time: pingAgeText }) : t('roster.noLocation'),
    !phone && t('roster.noPhone'),
  );
}
