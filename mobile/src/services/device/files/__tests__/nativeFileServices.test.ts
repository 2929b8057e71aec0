import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFileServices } from '../nativeFileServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { fileSystem, fileTransfer, filePicker, imageEncoder } = nativeFileServices;
const REQUEST = { url: 'https://qafila.test/files', headers: { Authorization: 'Bearer token' }, onProgress: jest.fn() };

describe('fileSystem', () => {
  afterEach(() => fileSystem.deleteDirectory('account'));

  it('moves a file into a directory that does not exist yet', () => {
    fileSystem.writeTextFile('account/temporary/partial', 'text');

    const uri = fileSystem.moveFile('account/temporary/partial', 'account/audio/key.mp3');

    expect(fileSystem.findFile('account/audio/key.mp3')).toBe(uri);
    expect(fileSystem.findFile('account/temporary/partial')).toBeNull();
  });

  it('lists the file names of a directory', async () => {
    await fileSystem.copyFile(fileSystem.writeTextFile('account/first.csv', 'text'), 'account/second.csv');

    expect(fileSystem.listFileNames('account')).toEqual(['first.csv', 'second.csv']);
  });

  it('lists a missing directory as empty', () => {
    expect(fileSystem.listFileNames('account/audio')).toEqual([]);
  });

  it('ignores the deletion of a missing file', () => {
    const uri = fileSystem.writeTextFile('account/list.csv', 'text');
    fileSystem.deleteFile(uri);

    expect(() => fileSystem.deleteFile(uri)).not.toThrow();
  });
});

describe('fileTransfer', () => {
  it('uploads the multipart field `file` with the headers', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201, body: '{}' });

    await fileTransfer.uploadFile('file:///cache/photo.jpg', REQUEST);

    expect(upload.mock.lastCall).toMatchObject([
      REQUEST.url,
      { uploadType: UploadType.MULTIPART, fieldName: 'file', headers: REQUEST.headers },
    ]);
  });

  it.each(['response has status 401', 'response has status: 401'])('reads the status from "%s"', async (reason) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

    expect(await fileTransfer.downloadFile('partial', REQUEST)).toEqual({ status: 401 });
  });

  it('rejects when a download loses its connection', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('unexpected end of stream'));

    await expect(fileTransfer.downloadFile('partial', REQUEST)).rejects.toThrow('unexpected end of stream');
  });
});

describe('filePicker', () => {
  it('returns null when the user cancels the photo picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickImage()).toBeNull();
  });

  it("returns the picked document's cache copy", async () => {
    const expectedFile = { uri: 'file:///cache/1.pdf', name: 'Visa.pdf', mimeType: 'application/pdf' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...expectedFile, size: 10 }] });

    expect(await filePicker.pickDocument(['application/pdf'])).toEqual(expectedFile);
  });
});

describe('imageEncoder', () => {
  it.each([
    [4000, 3000, [[{ width: 2400 }]]],
    [3000, 4000, [[{ height: 2400 }]]],
    [800, 600, []],
  ])('limits the longer side of a %i × %i image and never enlarges it', async (width, height, expectedResizeCalls) => {
    const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
    const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);

    await imageEncoder.encodeJpeg('file:///cache/photo.heic', 2400);

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });
});
