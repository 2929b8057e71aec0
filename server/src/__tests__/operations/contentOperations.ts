import { createContentItem, getContentInputs, type ContentCollection } from '../../test-utils';

import { allowOnly, MEMBERS, STAFF } from './callers';
import { getTourParams, type Operation } from './Operation';

const COORDINATES = { lat: 21.4225, lng: 39.8262 };
const STAFF_ACCESS = allowOnly(...STAFF);

async function createItemParams({ admin, tour }, collection: ContentCollection) {
  return { tourId: tour.id, itemId: (await createContentItem(admin, tour, collection)).id };
}

function listCollectionOperations(collection: ContentCollection, optionalFields = {}): Operation[] {
  const getBody = ({ tour }) => ({ ...getContentInputs(tour)[collection], ...optionalFields });
  return [
    {
      route: `POST /tours/:tourId/${collection}`,
      access: STAFF_ACCESS,
      createInput: (scenario) => ({ ...getTourParams(scenario), body: getBody(scenario) }),
    },
    {
      route: `PUT /tours/:tourId/${collection}/:itemId`,
      access: STAFF_ACCESS,
      createInput: async (scenario) => ({
        params: await createItemParams(scenario, collection),
        body: getBody(scenario),
      }),
    },
    {
      route: `DELETE /tours/:tourId/${collection}/:itemId`,
      access: STAFF_ACCESS,
      createInput: async (scenario) => ({ params: await createItemParams(scenario, collection) }),
    },
  ];
}

export const CONTENT_OPERATIONS: Operation[] = [
  { route: 'GET /tours/:tourId/content', access: allowOnly(...MEMBERS), createInput: getTourParams },
  ...listCollectionOperations('programme', COORDINATES),
  ...listCollectionOperations('hotels', { ...COORDINATES, arabicName: 'أجياد', arabicAddress: 'شارع أجياد' }),
  ...listCollectionOperations('legs'),
  ...listCollectionOperations('announcements'),
  ...listCollectionOperations('rituals', { reference: 'Bukhari 1613', audioKey: null }),
  {
    route: 'POST /tours/:tourId/rituals/starter',
    access: STAFF_ACCESS,
    createInput: (scenario) => ({ ...getTourParams(scenario), body: { locale: 'en' } }),
  },
  {
    route: 'PUT /tours/:tourId/rituals/:itemId/position',
    access: STAFF_ACCESS,
    createInput: async (scenario) => ({ params: await createItemParams(scenario, 'rituals'), body: { position: 1 } }),
  },
];
