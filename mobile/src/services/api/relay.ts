import {
  bytesToHex,
  encodeEnvelope,
  type EnvelopeUploadStatus,
  type RelayKeys,
  type SignedEnvelope,
} from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function fetchRelayKeys(http: HttpClient, tourId: string): Promise<RelayKeys> {
  return (await http.get<RelayKeys>(`/tours/${tourId}/relay-keys`)).data;
}

export async function uploadEnvelopes(
  http: HttpClient,
  tourId: string,
  envelopes: SignedEnvelope[],
): Promise<EnvelopeUploadStatus[]> {
  const body = { tourId, envelopes: envelopes.map((envelope) => bytesToHex(encodeEnvelope(envelope))) };
  return (await http.post<{ statuses: EnvelopeUploadStatus[] }>('/relay/envelopes', body)).data.statuses;
}
