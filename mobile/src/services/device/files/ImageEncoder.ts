export const JPEG_QUALITY = 0.8;

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without EXIF to the cache directory. Neither side exceeds `maxDimension` pixels. */
  encodeJpeg: (uri: string, maxDimension: number) => Promise<EncodedImage>;
}
