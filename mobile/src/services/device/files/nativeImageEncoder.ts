import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, type ImageEncoder } from './ImageEncoder';

export const nativeImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxDimension) {
    const context = ImageManipulator.manipulate(uri);
    // The manipulator applies the EXIF orientation as it loads, so this image has the upright size.
    let image = await context.renderAsync();
    try {
      if (Math.max(image.width, image.height) > maxDimension) {
        const fullImage = image;
        const size = image.width > image.height ? { width: maxDimension } : { height: maxDimension };
        image = await context.resize(size).renderAsync();
        fullImage.release();
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      image.release();
      context.release();
    }
  },
};
