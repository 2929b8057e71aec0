import type { ViewerContent } from '../src/services/device/documentView/viewerProtocol';

export async function showImage({ mime, base64 }: ViewerContent): Promise<void> {
  const image = new Image();
  image.alt = '';
  image.src = `data:${mime};base64,${base64}`;
  await image.decode();
  document.body.append(image);
}
