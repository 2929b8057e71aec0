import { createStaff } from '../testing';

import type { SeedContext } from './SeedContext';

/** Adds the members of the agency who are on no tour. */
export async function seedTeam({ users }: SeedContext): Promise<void> {
  await createStaff(users.admin, {
    fullName: 'Kemal Yıldırım',
    email: 'kemal@qafila.test',
    phone: '+905320000003',
    role: 'admin',
  });
  await createStaff(users.admin, { fullName: 'Hamza Al-Harbi', email: 'hamza@qafila.test', phone: '+966500000002' });
  await createStaff(users.admin, { fullName: 'Nur Aini', email: 'nur@qafila.test', phone: '+6281200000000' });
}
