import { ApiError } from '../api/ApiError';
import { assertUploadSize } from '../api/createFileClient';
import type { FileDeviceServices } from '../device/files/FileDeviceServices';
import type { PickedFile } from '../device/files/FilePicker';
import type { EncodedImage } from '../device/files/ImageEncoder';

/** A passport's small print stays readable at this size, and even a picture of noise stays under the file limit. */
const MAX_IMAGE_DIMENSION = 2400;

/** Replaces a camera still or picked image of any format and size with an upright JPEG that can be uploaded. */
export async function prepareImage(
  { imageEncoder, fileSystem }: FileDeviceServices,
  sourceUri: string,
  maxDimension = MAX_IMAGE_DIMENSION,
): Promise<EncodedImage> {
  try {
    return await imageEncoder.encodeJpeg(sourceUri, maxDimension);
  } catch (error) {
    throw new ApiError({ code: 'IMAGE_UNREADABLE', message: `Encoding the image failed: ${String(error)}` });
  } finally {
    fileSystem.deleteFile(sourceUri);
  }
}

/** Returns null when the user cancels. The caller deletes the returned cache file. */
export async function pickImage(services: FileDeviceServices, maxDimension?: number): Promise<EncodedImage | null> {
  const uri = await services.filePicker.pickImage();
  return uri === null ? null : prepareImage(services, uri, maxDimension);
}

/**
 * Returns null when the user cancels. An image becomes a JPEG; any other file that is empty or too large is refused
 * with an ApiError. The caller deletes the returned cache file.
 */
export async function pickDocument(
  services: FileDeviceServices,
  mimeTypes: readonly string[],
): Promise<PickedFile | null> {
  const file = await services.filePicker.pickDocument(mimeTypes);
  if (!file) return null;
  if (file.mimeType.startsWith('image/')) {
    const { uri } = await prepareImage(services, file.uri);
    return { uri, name: file.name, mimeType: 'image/jpeg' };
  }
  try {
    assertUploadSize(services.fileSystem.getFileSize(file.uri));
    return file;
  } catch (error) {
    services.fileSystem.deleteFile(file.uri);
    throw error;
  }
}
