import { createPilgrim } from '../../test-utils';

/** Signed-in users who are not members of the scenario's tour. */
export const NON_MEMBERS = ['nonMember', 'applicant', 'removedPilgrim', 'removedLeader', 'otherAgencyAdmin'] as const;
/** `reviewer` is a guide with `canReviewDocs`; `leader` and `guide` lack it. */
export const STAFF = ['admin', 'leader', 'reviewer', 'guide'] as const;
/** `pilgrim` owns the scenario's personal records. */
export const MEMBERS = ['pilgrim', 'otherPilgrim', ...STAFF] as const;
export const SIGNED_IN = [...MEMBERS, ...NON_MEMBERS] as const;
export const ALL_CALLERS = [...SIGNED_IN, 'anonymous'] as const;

/** `newUser` is a new account for each request. */
export type CallerName = (typeof ALL_CALLERS)[number] | 'newUser';

export interface Access {
  allowed: readonly CallerName[];
  refused: readonly CallerName[];
}

export function allowOnly(...allowed: CallerName[]): Access {
  return { allowed, refused: ALL_CALLERS.filter((name) => !allowed.includes(name)) };
}

export const PUBLIC_ACCESS: Access = { allowed: ['anonymous'], refused: [] };

/** For an operation that names no record, and changes only the account of whoever calls it. */
export const OWN_ACCOUNT_ACCESS: Access = { allowed: ['newUser'], refused: ['anonymous'] };

export async function getCaller(scenario, name: CallerName) {
  return name === 'newUser' ? createPilgrim(scenario.server) : scenario[name];
}
