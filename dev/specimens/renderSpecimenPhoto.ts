import sharp from 'sharp';

import { drawSpecimen } from './drawSpecimen';
import type { Specimen } from './specimens';

/** Returns a JPEG. Node only. */
export function renderSpecimenPhoto(specimen: Specimen): Promise<Buffer> {
  return sharp(Buffer.from(drawSpecimen(specimen)))
    .jpeg()
    .toBuffer();
}
