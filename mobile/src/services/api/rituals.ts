import type { Locale, RitualContent } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function addStarterRituals(http: HttpClient, tourId: string, locale: Locale): Promise<void> {
  await http.post(`/tours/${tourId}/rituals/starter`, { locale });
}

/** `position` starts at 1. */
export async function moveRitual(http: HttpClient, ritual: RitualContent, position: number): Promise<void> {
  await http.put(`/tours/${ritual.tourId}/rituals/${ritual.id}/position`, { position });
}
