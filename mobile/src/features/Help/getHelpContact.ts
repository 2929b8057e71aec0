import type { StaffRole } from '@qafila/domain';

import type { Trip } from '../Trip/hooks/tripQueries';

export interface HelpContact {
  name: string;
  phone: string;
  /** Null for the agency. */
  staffRole: StaffRole | null;
}

/** Returns the leader, or else a guide, or else the agency. */
export function getHelpContact({ tour, content }: Trip): HelpContact {
  const [staffContact] = content.staff.flatMap(({ fullName, phone, staffRole }) =>
    phone ? { name: fullName, phone, staffRole } : [],
  );
  return staffContact ?? { name: tour.agencyName, phone: tour.agencyPhone, staffRole: null };
}
