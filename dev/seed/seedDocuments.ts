import { normalizeSearchText, type SharedFileFieldsInput, type Tour, type Traveller } from '@qafila/domain';

import { createSpecimenPdf, type SpecimenPage } from '../specimens/createSpecimenPdf';
import { uploadFile, type TestUser } from '../testing';
import { createSharedFile } from '../testing/documentFixtures';
import { fetchTravellers } from '../testing/travellerFixtures';

import { MINUTES_PER_DAY, type SeedContext, type SeededTour } from './SeedContext';
import { seedPassports } from './seedPassports';

async function sharePdf(
  admin: TestUser,
  tour: Tour,
  fields: SharedFileFieldsInput,
  pages: SpecimenPage[],
): Promise<void> {
  await createSharedFile(admin, tour, { ...fields, fileKey: await uploadFile(admin, await createSpecimenPdf(pages)) });
}

async function seedVisas(admin: TestUser, tour: Tour, travellers: Traveller[]): Promise<void> {
  for (const [index, { id, fullName }] of travellers.entries()) {
    const rows = {
      Name: normalizeSearchText(fullName ?? '').toUpperCase(),
      'Visa number': String(6_100_482_000 + index),
      'Valid from': tour.startDate,
      'Duration of stay': '90 days',
      Entries: 'Single',
    };
    await sharePdf(admin, tour, { travellerId: id, kind: 'visa', title: 'Umrah visa' }, [
      { heading: 'Umrah visa', rows },
    ]);
  }
}

function seedGroupTicket(admin: TestUser, tour: Tour): Promise<void> {
  const booking = { Group: tour.title, 'Booking code': 'QFL7K2', Baggage: '30 kg' };
  return sharePdf(admin, tour, { travellerId: null, kind: 'ticket', title: 'Flight tickets' }, [
    { heading: 'Outbound flight', rows: { From: 'Istanbul', To: 'Jeddah', Date: tour.startDate, ...booking } },
    { heading: 'Return flight', rows: { From: 'Madinah', To: 'Istanbul', Date: tour.endDate, ...booking } },
  ]);
}

function seedPackingList(admin: TestUser, tour: Tour): Promise<void> {
  const rows = {
    'Hand luggage': 'Passport, ihram, medicines',
    Suitcase: 'Light clothes, sandals, a warm layer',
    'For the Haram': 'Shoe bag, water bottle, umbrella',
  };
  return sharePdf(admin, tour, { travellerId: null, kind: 'other', title: 'Packing list' }, [
    { heading: 'Packing list', rows },
  ]);
}

/** Everyone on the active tour is ready to travel. The upcoming tour has documents in every state. */
export async function seedDocuments(context: SeedContext, active: SeededTour, upcoming: SeededTour): Promise<void> {
  const { admin } = context.users;
  await seedPassports(context, active);
  await seedPassports(context, upcoming, ['approved', 'rejected', 'submitted', 'submitted', null, 'submitted']);

  context.setMinutesAgo(7 * MINUTES_PER_DAY);
  await seedVisas(admin, active.tour, await fetchTravellers(admin, active.tour));
  const upcomingTravellers = await fetchTravellers(admin, upcoming.tour);
  const visaHolderIds = upcoming.pilgrims.slice(6).map(({ id }) => id);
  await seedVisas(
    admin,
    upcoming.tour,
    upcomingTravellers.filter(({ userId }) => visaHolderIds.includes(userId)),
  );

  context.setMinutesAgo(6 * MINUTES_PER_DAY);
  for (const { tour } of [active, upcoming]) {
    await seedGroupTicket(admin, tour);
    await seedPackingList(admin, tour);
  }
}
