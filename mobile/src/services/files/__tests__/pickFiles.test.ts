import { createTestServices } from '../../../test-utils/createTestServices';
import { pickDocument, pickImage } from '../pickFiles';

const CONTENT = Buffer.from('0123456789');

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('replaces a picked image with a JPEG', async () => {
  services.filePicker.setNextFile('photo.heic', CONTENT);

  await pickImage(services);

  expect(services.fileSystem.listAllPaths()).toEqual([expect.stringMatching(/\.jpg$/)]);
});

it.each([
  [0, 'FILE_EMPTY'],
  [9 * 1024 * 1024, 'FILE_TOO_LARGE'],
])('refuses a document of %i bytes and deletes its copy', async (byteCount, expectedCode) => {
  services.filePicker.setNextFile('visa.pdf', CONTENT);
  jest.spyOn(services.fileSystem, 'getFileSize').mockReturnValue(byteCount);

  await expect(pickDocument(services, ['application/pdf'])).rejects.toMatchObject({ code: expectedCode });

  expect(services.fileSystem.listAllPaths()).toEqual([]);
});
