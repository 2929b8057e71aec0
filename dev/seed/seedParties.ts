import type { Tour } from '@qafila/domain';

import { createApprovedPilgrim, type TestUser } from '../testing';

const GIVEN_NAMES = 'Omar Fatma Hasan Emine İbrahim Zehra Mustafa Havva Ahmet Şerife Ali Rabia Osman'.split(' ');
const SURNAMES =
  'Çelik Yılmaz Şahin Öztürk Aydın Koç Kurt Özdemir Doğan Kılıç Aslan Çetin Kara Polat Güneş Erdem Bulut'.split(' ');
const PARTY_SIZES = [2, 1, 2, 3, 2, 2, 1, 4, 2, 1, 2];

/** Approves invented parties that take `seatCount` seats in total. `nameOffset` varies the names between tours. */
export async function seedParties(admin: TestUser, tour: Tour, seatCount: number, nameOffset = 0): Promise<TestUser[]> {
  const pilgrims: TestUser[] = [];
  let remainingSeatCount = seatCount;
  while (remainingSeatCount > 0) {
    const index = nameOffset + pilgrims.length;
    const partySize = Math.min(remainingSeatCount, PARTY_SIZES[index % PARTY_SIZES.length] ?? 1);
    const fullName = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`;
    const note = index % 7 === 3 ? 'We would like rooms next to each other.' : '';
    pilgrims.push(await createApprovedPilgrim(admin, tour, { fullName, note, companions: partySize - 1 }));
    remainingSeatCount -= partySize;
  }
  return pilgrims;
}
