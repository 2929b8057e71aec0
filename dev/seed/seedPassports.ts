import { normalizeSearchText, type DocumentStatus, type Traveller } from '@qafila/domain';

import { renderSpecimenPhoto } from '../specimens/renderSpecimenPhoto';
import { createSpecimen, type Specimen } from '../specimens/specimens';
import { readBody, uploadFile } from '../testing';
import { createDocument } from '../testing/documentFixtures';
import { fetchTravellers } from '../testing/travellerFixtures';

import { MINUTES_PER_DAY, type SeedContext, type SeededTour } from './SeedContext';

const REJECTION_REASON = 'The bottom line is cut off. Please take the photo again.';
const FEMALE_NAMES = 'AISHA ELIF EMINE ESRA FATMA GULSUM HATICE HAVVA NESRIN RABIA SERIFE SUMEYYE ZEHRA'.split(' ');

function createPassportSpecimen({ fullName }: Traveller, index: number): Specimen {
  const [givenNames = '', surname = ''] = normalizeSearchText(fullName ?? '')
    .toUpperCase()
    .split(' ');
  return createSpecimen({
    givenNames,
    surname,
    number: `U${20_345_678 + index * 174_734}`,
    birthDate: `${1950 + ((index * 7) % 30)}-0${1 + (index % 9)}-${10 + (index % 19)}`,
    sex: FEMALE_NAMES.includes(givenNames) ? 'F' : 'M',
  });
}

/** `statuses` applies to the first travellers, with null for a passport that is not sent. The rest are approved. */
export async function seedPassports(
  { users: { admin }, setMinutesAgo }: SeedContext,
  { tour, pilgrims }: SeededTour,
  statuses: (DocumentStatus | null)[] = [],
): Promise<void> {
  let travellerCount = 0;
  for (const pilgrim of pilgrims) {
    for (const traveller of await fetchTravellers(pilgrim, tour)) {
      const index = travellerCount++;
      const status = index < statuses.length ? statuses[index] : 'approved';
      if (!status) continue;

      setMinutesAgo(index < statuses.length ? 45 * (index + 1) : 15 * MINUTES_PER_DAY);
      const { fields, mrz } = createPassportSpecimen(traveller, index);
      const photo = await renderSpecimenPhoto({ fields, mrz: status === 'rejected' ? '' : mrz });
      const imageKey = await uploadFile(pilgrim, photo);
      const { id } = await createDocument(pilgrim, tour, { ...fields, travellerId: traveller.id, imageKey });
      if (status === 'approved') await readBody(admin.post(`/documents/${id}/approve`));
      if (status === 'rejected') await readBody(admin.post(`/documents/${id}/reject`, { reason: REJECTION_REASON }));
    }
  }
}
