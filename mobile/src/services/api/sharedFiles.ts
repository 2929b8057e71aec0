import type { Page, SharedFile, SharedFileInput } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function fetchSharedFiles(http: HttpClient, tourId: string): Promise<SharedFile[]> {
  return (await http.get<Page<SharedFile>>(`/tours/${tourId}/shared-files`)).data.items;
}

export async function createSharedFile(http: HttpClient, tourId: string, input: SharedFileInput): Promise<void> {
  await http.post(`/tours/${tourId}/shared-files`, input);
}

export async function removeSharedFile(http: HttpClient, { tourId, id }: SharedFile): Promise<void> {
  await http.delete(`/tours/${tourId}/shared-files/${id}`);
}
