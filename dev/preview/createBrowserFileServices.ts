import type { FileDeviceServices } from '@qafila/mobile/src/services/device/files/FileDeviceServices';
import type { PickedFile } from '@qafila/mobile/src/services/device/files/FilePicker';
import { JPEG_QUALITY, type EncodedImage } from '@qafila/mobile/src/services/device/files/ImageEncoder';

import { getFakeFilePath, type FakeFileSystem } from '../fakes/createFakeFileSystem';

function openFileChooser(mimeTypes: readonly string[]): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(',') });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Picks with the browser's file chooser, encodes on a canvas, and shares by saving a download. */
export function createBrowserFileServices(
  fileSystem: FakeFileSystem,
): Pick<FileDeviceServices, 'filePicker' | 'imageEncoder' | 'shareSheet'> {
  async function pickDocument(mimeTypes: readonly string[]): Promise<PickedFile | null> {
    const file = await openFileChooser(mimeTypes);
    if (!file) return null;
    const uri = fileSystem.createCacheFile(file.name, new Uint8Array(await file.arrayBuffer()));
    return { uri, name: file.name, mimeType: file.type };
  }

  async function encodeJpeg(uri: string, maxDimension: number): Promise<EncodedImage> {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: fileSystem.createCacheFile('image.jpg', new Uint8Array(await jpeg.arrayBuffer())), width, height };
  }

  async function shareFile(uri: string): Promise<void> {
    Object.assign(document.createElement('a'), { href: uri, download: getFakeFilePath(uri).split('/').pop() }).click();
  }

  return {
    filePicker: { pickDocument, pickImage: async () => (await pickDocument(['image/*']))?.uri ?? null },
    imageEncoder: { encodeJpeg },
    shareSheet: { shareFile },
  };
}
