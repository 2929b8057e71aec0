import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Sets globalThis.pdfjsWorker, which makes pdf.js parse on this thread instead of fetching a worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** Base64 by file name, defined by scripts/buildViewer.mts. */
declare const STANDARD_FONTS: Record<string, string>;

/** About 210 dpi for A4, so that small print and barcodes stay sharp under a pinch zoom. */
const CANVAS_PIXEL_COUNT = 4_300_000;

function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

class InlineFontDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = STANDARD_FONTS[filename];
    if (!base64) throw new Error(`Standard font filename=${filename} is not bundled`);
    return decodeBase64(base64);
  }
}

/** The canvas holds the page's text as fallback content, which screen readers read. */
async function renderPage(page: PDFPageProxy, canvas: HTMLCanvasElement): Promise<void> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(CANVAS_PIXEL_COUNT / (width * height)) });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error(`No 2d context for width=${canvas.width} height=${canvas.height}`);

  await page.render({ canvasContext, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  page.cleanup();
}

/** A page has a canvas only while it is near the viewport, because each canvas takes 17 MB. */
function createPageElement(page: PDFPageProxy, onRenderError: (error: unknown) => void): HTMLElement {
  const { width, height } = page.getViewport({ scale: 1 });
  const element = document.createElement('section');
  element.style.paddingTop = `${(100 * height) / width}%`;
  let lastRender = Promise.resolve();

  function updateCanvas(entries: IntersectionObserverEntry[]): void {
    const previousCanvas = element.querySelector('canvas');
    if (previousCanvas) {
      previousCanvas.remove();
      // WebKit counts a detached canvas against its memory limit until the canvas is resized or collected.
      void lastRender.then(() => (previousCanvas.width = 0));
    }
    if (entries.at(-1)?.isIntersecting) {
      lastRender = renderPage(page, element.appendChild(document.createElement('canvas'))).catch(onRenderError);
    }
  }

  new IntersectionObserver(updateCanvas, { root: document, rootMargin: '75% 0%' }).observe(element);
  return element;
}

/** Returns the page count. */
export async function showPdf(base64: string, onRenderError: (error: unknown) => void): Promise<number> {
  const pdf = await getDocument({
    data: decodeBase64(base64),
    isEvalSupported: false,
    useWorkerFetch: false,
    useSystemFonts: false,
    StandardFontDataFactory: InlineFontDataFactory,
    // Warnings would put fragments of the file into the system log.
    verbosity: 0,
  }).promise;

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    document.body.append(createPageElement(await pdf.getPage(pageNumber), onRenderError));
  }
  return pdf.numPages;
}
