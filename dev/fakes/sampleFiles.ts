import { decodeBase64 } from './fakeStorage';

const MP3_FRAME_HEADER = [0xff, 0xfb, 0x18, 0xc0];
const MP3_FRAME_BYTE_COUNT = 144;
const MP3_FRAME_SECONDS = 0.036;

/** Returns a playable, silent MP3: MPEG-1 Layer III, mono, 32 kHz, 32 kbit/s. */
export function createSilentMp3(durationSeconds = 1): Uint8Array {
  const frameCount = Math.ceil(durationSeconds / MP3_FRAME_SECONDS);
  const bytes = new Uint8Array(frameCount * MP3_FRAME_BYTE_COUNT);
  for (let index = 0; index < frameCount; index++) bytes.set(MP3_FRAME_HEADER, index * MP3_FRAME_BYTE_COUNT);
  return bytes;
}

/** Returns a blue PNG of 4 × 3 pixels. */
export function createSamplePng(): Uint8Array {
  return decodeBase64(
    'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWNgzlwIRww4OQDuoQyduqjeewAAAABJRU5ErkJggg==',
  );
}
