import { getSpecimenFields } from '@qafila/dev/specimens/specimens';
import { createDocument, createSharedFile, TRUNCATED_PDF } from '@qafila/dev/testing/documentFixtures';
import { fetchTravellers } from '@qafila/dev/testing/travellerFixtures';

import { createSamplePng, readBody, uploadFile } from '../../test-utils';

import { allowOnly, MEMBERS } from './callers';
import { PERSONAL_DATA } from './createScenario';
import { getTourParams, type Operation } from './Operation';

const REVIEWER_ACCESS = allowOnly('admin', 'reviewer');
const OWNER_AND_REVIEWER_ACCESS = allowOnly('pilgrim', 'admin', 'reviewer');
const PASSPORT_FIELDS = { number: PERSONAL_DATA.passportNumber, birthDate: PERSONAL_DATA.birthDate };
const REJECTION = { reason: 'The photo is blurred' };

async function getParty({ pilgrim, tour }) {
  const { items } = await readBody(pilgrim.get(`/tours/${tour.id}/documents`));
  const [holder, companion] = (await fetchTravellers(pilgrim, tour)).map(({ id }) => ({
    id,
    document: items.find(({ travellerId }) => travellerId === id),
  }));
  return { holder, companion };
}

/** Only a rejected document can be replaced. */
async function rejectCurrentDocument({ admin }, { document }) {
  if (document && document.status !== 'rejected')
    await readBody(admin.post(`/documents/${document.id}/reject`, REJECTION));
}

async function getOrCreateSubmittedPassport(scenario) {
  const { holder } = await getParty(scenario);
  if (holder.document?.status === 'submitted') return holder.document;
  await rejectCurrentDocument(scenario, holder);
  return createDocument(scenario.pilgrim, scenario.tour, PASSPORT_FIELDS);
}

async function getVisaFields(scenario) {
  return { travellerId: (await getParty(scenario)).holder.id, kind: 'visa', title: PERSONAL_DATA.visaTitle };
}

async function createVisa(scenario) {
  return createSharedFile(scenario.admin, scenario.tour, await getVisaFields(scenario));
}

export const DOCUMENT_OPERATIONS: Operation[] = [
  {
    route: 'GET /tours/:tourId/documents',
    access: allowOnly('pilgrim', 'otherPilgrim', 'admin', 'reviewer'),
    createInput: getTourParams,
  },
  {
    route: 'POST /tours/:tourId/documents',
    access: allowOnly('pilgrim'),
    async createInput(scenario, caller = scenario.pilgrim) {
      const { companion } = await getParty(scenario);
      await rejectCurrentDocument(scenario, companion);
      const imageKey = await uploadFile(caller, createSamplePng());
      return {
        ...getTourParams(scenario),
        body: { ...getSpecimenFields(PASSPORT_FIELDS), travellerId: companion.id, imageKey },
      };
    },
  },
  {
    route: 'POST /documents/:id/approve',
    access: REVIEWER_ACCESS,
    createInput: async (scenario) => ({ params: { id: (await getOrCreateSubmittedPassport(scenario)).id } }),
  },
  {
    route: 'POST /documents/:id/reject',
    access: REVIEWER_ACCESS,
    createInput: async (scenario) => ({
      params: { id: (await getOrCreateSubmittedPassport(scenario)).id },
      body: REJECTION,
    }),
  },
  {
    route: 'GET /tours/:tourId/readiness',
    access: allowOnly('pilgrim', 'otherPilgrim', 'admin', 'reviewer'),
    createInput: getTourParams,
  },
  {
    route: 'GET /tours/:tourId/manifest',
    access: REVIEWER_ACCESS,
    createInput: (scenario) => ({ ...getTourParams(scenario), query: { locale: 'tr' } }),
  },
  { route: 'GET /tours/:tourId/shared-files', access: allowOnly(...MEMBERS), createInput: getTourParams },
  {
    route: 'POST /tours/:tourId/shared-files',
    access: REVIEWER_ACCESS,
    createInput: async (scenario, caller = scenario.admin) => ({
      ...getTourParams(scenario),
      body: { ...(await getVisaFields(scenario)), fileKey: await uploadFile(caller, TRUNCATED_PDF) },
    }),
  },
  {
    route: 'DELETE /tours/:tourId/shared-files/:itemId',
    access: REVIEWER_ACCESS,
    createInput: async (scenario) => ({
      params: { tourId: scenario.tour.id, itemId: (await createVisa(scenario)).id },
    }),
  },
  {
    route: 'GET /files/:key',
    variant: 'passport image',
    access: OWNER_AND_REVIEWER_ACCESS,
    createInput: async (scenario) => ({ params: { key: (await getOrCreateSubmittedPassport(scenario)).imageKey } }),
  },
  {
    route: 'GET /files/:key',
    variant: 'personal file',
    access: OWNER_AND_REVIEWER_ACCESS,
    createInput: async (scenario) => ({ params: { key: (await createVisa(scenario)).fileKey } }),
  },
  {
    route: 'GET /files/:key',
    variant: 'group file',
    access: allowOnly(...MEMBERS),
    createInput: async ({ admin, tour }) => ({ params: { key: (await createSharedFile(admin, tour)).fileKey } }),
  },
];
