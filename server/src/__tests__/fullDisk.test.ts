import { readdir } from 'node:fs/promises';

import { getFileDirectory } from '@qafila/dev/server/fileDirectory';
import { expect, it, onTestFinished, vi } from 'vitest';

import {
  createChatTour,
  createPilgrim,
  createSilentMp3,
  deliverPushes,
  getContentInputs,
  postFile,
  registerPushToken,
  setUpTestServer,
  uploadFile,
} from '../test-utils';

const server = setUpTestServer({ logger: { level: 'silent' } });
const audio = Buffer.from(createSilentMp3());

/** The next write stores its first bytes on disk and then fails. */
function failNextFileWrite() {
  const { writeFile } = server.context.fileStorage;
  async function* generatePartialContent() {
    yield audio.subarray(0, 100);
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  }
  const writeSpy = vi.spyOn(server.context.fileStorage, 'writeFile');
  writeSpy.mockImplementationOnce((key) => writeFile(key, generatePartialContent()));
  onTestFinished(() => writeSpy.mockRestore());
}

/** Makes PostgreSQL answer inserts into `tableName` with the SQLSTATE of a full disk. */
async function failInserts(tableName: string) {
  const { pool } = server.context;
  await pool.query(
    `CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
     CREATE CONSTRAINT TRIGGER disk_full AFTER INSERT ON ${tableName}
       INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_disk_full()`,
  );
  onTestFinished(() => pool.query('DROP FUNCTION raise_disk_full CASCADE'));
}

it('answers an upload to a full disk with 503 and the cause', async () => {
  failNextFileWrite();

  const response = await postFile(await createPilgrim(server), audio);

  expect(response.statusCode).toBe(503);
  expect(response.json().message).toBe('The file storage is full');
});

it('keeps the earlier files and no part of the failed upload', async () => {
  const pilgrim = await createPilgrim(server);
  const key = await uploadFile(pilgrim, audio);
  const storedKeys = await readdir(getFileDirectory(server.databaseUrl));
  failNextFileWrite();

  await postFile(pilgrim, audio);

  const { rows } = await server.context.pool.query('SELECT key FROM files WHERE uploader_id = $1', [pilgrim.id]);
  expect(rows).toEqual([{ key }]);
  expect(await readdir(getFileDirectory(server.databaseUrl))).toEqual(storedKeys);
});

it('stores the retried upload once space is free', async () => {
  const pilgrim = await createPilgrim(server);
  failNextFileWrite();
  await postFile(pilgrim, audio);

  const key = await uploadFile(pilgrim, audio);

  expect((await pilgrim.get(`/files/${key}`)).rawPayload.equals(audio)).toBe(true);
});

it("acknowledges and pushes nothing when a commit fails on the database's full disk", async () => {
  const { tour, guide, pilgrim } = await createChatTour(server);
  await registerPushToken(pilgrim);
  await failInserts('announcements');

  const response = await guide.post(`/tours/${tour.id}/announcements`, getContentInputs(tour).announcements);

  expect(response.statusCode).toBe(503);
  expect(await deliverPushes(server, pilgrim)).toEqual([]);
});
