import type {
  AnnouncementInput,
  HotelInput,
  ProgrammeItemInput,
  RitualInput,
  TourContent,
  TransportLegInput,
} from '@qafila/domain';

import { getConditionalRequestConfig } from './getConditionalRequestConfig';
import type { HttpClient } from './httpClient';

export interface ContentInputs {
  programme: ProgrammeItemInput;
  hotels: HotelInput;
  legs: TransportLegInput;
  announcements: AnnouncementInput;
  rituals: RitualInput;
}

export type ContentCollection = keyof ContentInputs;

export interface ContentItemPath<Collection extends ContentCollection> {
  tourId: string;
  collection: Collection;
  /** Absent for a new item. */
  itemId?: string;
}

/** Returns `cachedContent` itself when its revision is still current. */
export async function fetchTourContent(
  http: HttpClient,
  tourId: string,
  cachedContent?: TourContent,
): Promise<TourContent> {
  const cachedEtag = cachedContent && `"${cachedContent.revision}"`;
  const response = await http.get<TourContent>(`/tours/${tourId}/content`, getConditionalRequestConfig(cachedEtag));
  return response.status === 304 && cachedContent ? cachedContent : response.data;
}

export async function saveContentItem<Collection extends ContentCollection>(
  http: HttpClient,
  { tourId, collection, itemId }: ContentItemPath<Collection>,
  input: ContentInputs[Collection],
): Promise<void> {
  const collectionUrl = `/tours/${tourId}/${collection}`;
  await (itemId ? http.put(`${collectionUrl}/${itemId}`, input) : http.post(collectionUrl, input));
}

export async function deleteContentItem(
  http: HttpClient,
  { tourId, collection, itemId }: Required<ContentItemPath<ContentCollection>>,
): Promise<void> {
  await http.delete(`/tours/${tourId}/${collection}/${itemId}`);
}
