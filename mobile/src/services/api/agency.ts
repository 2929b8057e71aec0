import type { Agency, AgencyInput, AgencyMember, AgencyRole, IssuedCode, Page } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function fetchAgency(http: HttpClient): Promise<Agency> {
  return (await http.get<Agency>('/agency')).data;
}

export async function updateAgency(http: HttpClient, input: AgencyInput): Promise<void> {
  await http.patch('/agency', input);
}

export async function fetchAgencyMembers(http: HttpClient): Promise<AgencyMember[]> {
  return (await http.get<Page<AgencyMember>>('/agency/members')).data.items;
}

export async function removeAgencyMember(http: HttpClient, userId: string): Promise<void> {
  await http.delete(`/agency/members/${userId}`);
}

export async function issueInvitation(http: HttpClient, role: AgencyRole): Promise<IssuedCode> {
  return (await http.post<IssuedCode>('/agency/invitations', { role })).data;
}

export async function issueResetCode(http: HttpClient, userId: string): Promise<IssuedCode> {
  return (await http.post<IssuedCode>('/agency/reset-codes', { userId })).data;
}
