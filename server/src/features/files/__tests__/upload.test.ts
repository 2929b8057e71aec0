import { readdir, stat } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';

import { encodeMultipartFile, MULTIPART_CONTENT_TYPE } from '@qafila/dev/fakes/encodeMultipartFile';
import { getFileDirectory } from '@qafila/dev/server/fileDirectory';
import { createHttpApi } from '@qafila/dev/testing/createHttpApi';
import { FILE_SIZE_LIMIT_BYTES } from '@qafila/domain';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { createPilgrim, createSilentMp3, postFile, setUpTestServer, uploadFile } from '../../../test-utils';

const server = setUpTestServer();
const MEGABYTE = 1024 * 1024;
let user;

beforeAll(async () => {
  user = await createPilgrim(createHttpApi(server.url));
});

const listStoredFiles = () => readdir(getFileDirectory(server.databaseUrl));
const createImage = () => sharp({ create: { width: 40, height: 20, channels: 3, background: 'white' } });
const padContent = (start, byteCount) => Buffer.concat([Buffer.from(start, 'latin1')], byteCount);
const createPdf = (byteCount) => padContent('%PDF-1.7\n', byteCount);
const createMpeg4 = (brand) => padContent(`\0\0\0\x18ftyp${brand}`, 64);

describe('POST /files', () => {
  it.each([
    ['image/jpeg', () => createImage().jpeg().toBuffer()],
    ['image/png', () => createImage().png().toBuffer()],
    ['image/webp', () => createImage().webp().toBuffer()],
    ['application/pdf', () => createPdf(100)],
    ['audio/mpeg', () => createSilentMp3()],
    ['audio/mp4', () => createMpeg4('M4A ')],
  ])('detects %s by its signature, whatever the name', async (expectedMimeType, createContent) => {
    const response = await postFile(user, await createContent(), '../../page.html');

    expect(response.statusCode).toBe(201);
    expect(response.json().mimeType).toBe(expectedMimeType);
  });

  it('accepts the generic MPEG-4 signature of an Android voice recording', async () => {
    const response = await postFile(user, createMpeg4('mp42'), 'Voice 001.m4a');

    expect(response.json().mimeType).toBe('audio/mp4');
  });

  it('accepts an MP3 that starts with a large cover picture', async () => {
    const tag = padContent('ID3\x03\0\0\0\x04\0\0', 10 + 65_536);

    const response = await postFile(user, Buffer.concat([tag, createSilentMp3()]));

    expect(response.json().mimeType).toBe('audio/mpeg');
  });

  it('stores a file one byte under the limit unchanged', async () => {
    const content = createPdf(FILE_SIZE_LIMIT_BYTES - 1);

    const response = await user.get(`/files/${await uploadFile(user, content)}`);

    expect(response.rawPayload.equals(content)).toBe(true);
  });

  it('stores an image upright and without EXIF', async () => {
    const photo = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const response = await user.get(`/files/${await uploadFile(user, photo)}`);

    const { width, height, exif } = await sharp(response.rawPayload).metadata();
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  it("makes the stored file readable by the server's user only", async () => {
    const key = await uploadFile(user, createPdf(100));

    const { mode } = await stat(path.join(getFileDirectory(server.databaseUrl), key));

    expect(mode & 0o077).toBe(0);
  });

  it.each([
    ['a 9 MB file', () => createPdf(9 * MEGABYTE), 413, 'FILE_TOO_LARGE'],
    ['a 9 MB image', () => padContent('\xff\xd8\xff\xe0', 9 * MEGABYTE), 413, 'FILE_TOO_LARGE'],
    ['a 9 MB file of no known type', () => Buffer.alloc(9 * MEGABYTE), 413, 'FILE_TOO_LARGE'],
    ['a file of exactly 8 MB', () => createPdf(FILE_SIZE_LIMIT_BYTES), 413, 'FILE_TOO_LARGE'],
    ['an empty file', () => Buffer.alloc(0), 400, 'FILE_EMPTY'],
    ['an HTML file renamed .jpg', () => Buffer.from('<html><body>Visa</body></html>'), 415, 'UNSUPPORTED_MEDIA_TYPE'],
    ['a video', () => padContent('\0\0\0\x18ftypmp42', 5 * MEGABYTE), 415, 'UNSUPPORTED_MEDIA_TYPE'],
    ['a damaged JPEG', () => padContent('\xff\xd8\xff\xe0', 500), 415, 'IMAGE_UNREADABLE'],
  ])('refuses %s and leaves nothing on disk', async (_name, createContent, expectedStatus, expectedCode) => {
    const expectedFiles = await listStoredFiles();

    const response = await postFile(user, createContent(), 'photo.jpg');

    expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
    expect(await listStoredFiles()).toEqual(expectedFiles);
  });

  it.each([
    ['a JSON body', 'application/json', '{}', 415],
    ['a multipart type without a boundary', 'multipart/form-data', 'text', 400],
    ['a body without parts', MULTIPART_CONTENT_TYPE, 'text', 400],
    ['a body that ends early', MULTIPART_CONTENT_TYPE, encodeMultipartFile(createPdf(9000), 'a').slice(0, 8000), 400],
  ])('refuses %s', async (_name, contentType, body, expectedStatus) => {
    const response = await user.post('/files', Buffer.from(body), { 'content-type': contentType });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('deletes the received part when the connection drops', async () => {
    const expectedFiles = await listStoredFiles();
    const headers = { authorization: `Bearer ${user.accessToken}`, 'content-type': MULTIPART_CONTENT_TYPE };
    const request = createRequest(`${server.url}/files`, { method: 'POST', headers });
    request.write(encodeMultipartFile(createPdf(MEGABYTE), 'visa.pdf').subarray(0, MEGABYTE / 2));
    await expect.poll(listStoredFiles).toHaveLength(expectedFiles.length + 1);

    await new Promise((resolve) => request.once('error', resolve).destroy());

    await expect.poll(listStoredFiles).toEqual(expectedFiles);
  });
});
