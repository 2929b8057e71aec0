import sharp from 'sharp';

import { ApiError } from '../../errors';

const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const MAX_OUTPUT_DIMENSION = 4096;

/** Returns the image in the same format, upright and without metadata such as the EXIF position. */
export async function reencodeImage(image: Buffer): Promise<Buffer> {
  try {
    return await sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .resize(MAX_OUTPUT_DIMENSION, MAX_OUTPUT_DIMENSION, { fit: 'inside', withoutEnlargement: true })
      .toBuffer();
  } catch (error) {
    throw new ApiError(415, 'IMAGE_UNREADABLE', `file cannot be decoded as an image: ${String(error)}`);
  }
}
