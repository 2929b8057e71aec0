import { readdir } from 'node:fs/promises';

import { getFileDirectory } from '@qafila/dev/server/fileDirectory';
import { MINUTE_MS } from '@qafila/domain';
import { expect, it } from 'vitest';

import { queryRows } from '../../../db/query';
import {
  createAdmin,
  createContentItem,
  createPublishedTour,
  createSilentMp3,
  setUpTestServer,
  uploadFile,
} from '../../../test-utils';
import { deleteUnreferencedFiles, purgeUnreferencedFiles } from '../fileDeletion';
import { FILE_HOLDERS } from '../fileHolders';

const server = setUpTestServer();

const listStoredFiles = () => readdir(getFileDirectory(server.databaseUrl));

function purgeAfterHours(hourCount) {
  server.advanceClock(hourCount * 60 * MINUTE_MS);
  return purgeUnreferencedFiles(server.context);
}

async function createAttachedFile() {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);
  const key = await uploadFile(admin, createSilentMp3());
  const ritual = await createContentItem(admin, tour, 'rituals', { audioKey: key });
  return { key, deleteRecord: () => admin.delete(`/tours/${tour.id}/rituals/${ritual.id}`) };
}

it('declares a holder for every column that references files', async () => {
  const columns = await queryRows(
    server.context.pool,
    `SELECT conrelid::regclass || '.' || attname AS name
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE confrelid = 'files'::regclass`,
  );

  const declaredNames = FILE_HOLDERS.map(({ table, keyColumn }) => `${table}.${keyColumn}`);
  expect(declaredNames.sort()).toEqual(columns.map(({ name }) => name).sort());
});

it('keeps an unattached file for 23 hours', async () => {
  const key = await uploadFile(await createAdmin(server), createSilentMp3());

  await purgeAfterHours(23);

  expect(await listStoredFiles()).toContain(key);
});

it('purges an unattached file after 24 hours', async () => {
  const key = await uploadFile(await createAdmin(server), createSilentMp3());

  await purgeAfterHours(24);

  expect(await listStoredFiles()).not.toContain(key);
});

it('never purges a file that a record holds', async () => {
  const { key } = await createAttachedFile();

  await purgeAfterHours(25);
  await purgeAfterHours(25);

  expect(await listStoredFiles()).toContain(key);
});

it('purges a released file 24 hours after the run that found it released', async () => {
  const { key, deleteRecord } = await createAttachedFile();
  await deleteRecord();

  await purgeAfterHours(25);
  expect(await listStoredFiles()).toContain(key);
  await purgeAfterHours(24);
  expect(await listStoredFiles()).not.toContain(key);
});

it('deletes at once only those of the given files that no record holds', async () => {
  const heldFile = await createAttachedFile();
  const releasedFile = await createAttachedFile();
  await releasedFile.deleteRecord();
  const keys = [heldFile.key, releasedFile.key];

  await deleteUnreferencedFiles(server.context, keys);

  expect((await listStoredFiles()).filter((key) => keys.includes(key))).toEqual([heldFile.key]);
});
