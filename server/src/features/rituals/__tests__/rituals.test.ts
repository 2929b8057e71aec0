import { LOCALES } from '@qafila/domain';
import { describe, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createContentItem,
  createPublishedTour,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

async function createTourWithPrayers(titles = []) {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);
  const rituals = [];
  for (const title of titles) rituals.push(await createContentItem(admin, tour, 'rituals', { title, arabic: '' }));
  const listRituals = async () => (await admin.get(`/tours/${tour.id}/content`)).json().rituals;
  const listTitles = async () => (await listRituals()).map(({ title }) => title);
  return { admin, tour, rituals, url: `/tours/${tour.id}/rituals`, listRituals, listTitles };
}

describe('moving a prayer', () => {
  it.each([
    [2, 1, ['C', 'A', 'B']],
    [0, 2, ['B', 'A', 'C']],
    [0, 99, ['B', 'C', 'A']],
  ])('moves index %i to position %i', async (index, position, expectedTitles) => {
    const { admin, rituals, url, listTitles } = await createTourWithPrayers(['A', 'B', 'C']);

    await admin.put(`${url}/${rituals[index].id}/position`, { position });

    expect(await listTitles()).toEqual(expectedTitles);
  });

  it("returns 404 for another tour's prayer", async () => {
    const { admin, url } = await createTourWithPrayers(['A']);
    const otherTour = await createTourWithPrayers(['B']);

    const response = await admin.put(`${url}/${otherTour.rituals[0].id}/position`, { position: 1 });

    expect(response.statusCode).toBe(404);
  });

  it('returns 403 to a pilgrim', async () => {
    const { admin, tour, rituals, url } = await createTourWithPrayers(['A']);
    const pilgrim = await createApprovedPilgrim(admin, tour);

    expect((await pilgrim.put(`${url}/${rituals[0].id}/position`, { position: 1 })).statusCode).toBe(403);
  });
});

describe('starter prayers', () => {
  it("appends the umrah sequence to the tour's own prayers", async () => {
    const { admin, url, listRituals } = await createTourWithPrayers(['Own prayer']);

    await admin.post(`${url}/starter`, { locale: 'en' });

    expect((await listRituals()).map(({ title, reference }) => [title, reference])).toEqual([
      ['Own prayer', ''],
      ['Setting out', 'Quran 43:13–14'],
      ['Intention for umrah', 'Muslim 1251'],
      ['Talbiyah', 'Bukhari 1549'],
      ['Entering the mosque', 'Muslim 713'],
      ['At the Black Stone', 'Bukhari 1613'],
      ['Between the two corners', 'Quran 2:201'],
      ['At Maqam Ibrahim', 'Quran 2:125'],
      ['Approaching Safa', 'Quran 2:158'],
      ['On Safa and Marwah', 'Muslim 1218'],
      ['Returning home', 'Bukhari 1797'],
    ]);
  });

  it('writes them in the requested language', async () => {
    const { admin, url, listTitles } = await createTourWithPrayers();

    await admin.post(`${url}/starter`, { locale: 'tr' });

    expect(await listTitles()).toContain('Telbiye');
  });

  it('adds each prayer once when requests in every language arrive together', async () => {
    const { admin, url, listRituals } = await createTourWithPrayers();

    await Promise.all(LOCALES.map((locale) => admin.post(`${url}/starter`, { locale })));

    expect(await listRituals()).toHaveLength(10);
  });

  it('does not repeat a prayer whose Arabic text was edited', async () => {
    const { admin, url, listRituals } = await createTourWithPrayers();
    const [ritual] = (await admin.post(`${url}/starter`, { locale: 'en' })).json().items;
    await admin.put(`${url}/${ritual.id}`, { ...ritual, arabic: `بِسْمِ اللَّهِ ${ritual.arabic}` });

    await admin.post(`${url}/starter`, { locale: 'en' });

    expect(await listRituals()).toHaveLength(10);
  });

  it('returns 403 to a pilgrim', async () => {
    const { admin, tour, url } = await createTourWithPrayers();
    const pilgrim = await createApprovedPilgrim(admin, tour);

    expect((await pilgrim.post(`${url}/starter`, { locale: 'en' })).statusCode).toBe(403);
  });
});
