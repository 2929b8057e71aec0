/** The entry point of the viewer page, which scripts/buildViewer.mts bundles into one HTML file. */
import type { ViewerContent, ViewerEvent } from '../src/services/device/documentView/viewerProtocol';

import { showImage } from './showImage';
import { showPdf } from './showPdf';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}

function postEvent(event: ViewerEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Sends the reason only: a parser's message can quote the file's content. */
function reportFailure(error: unknown): void {
  const isPasswordError = error instanceof Error && error.name === 'PasswordException';
  postEvent({ type: 'failed', reason: isPasswordError ? 'passwordProtected' : 'damaged' });
}

async function showContent(content: ViewerContent): Promise<void> {
  if (content.mime === 'application/pdf') {
    postEvent({ type: 'loaded', pageCount: await showPdf(content.base64, reportFailure) });
  } else {
    await showImage(content);
    postEvent({ type: 'loaded', pageCount: 1 });
  }
}

// react-native-webview dispatches on `document` on Android and on `window` on iOS; the capture phase receives both.
window.addEventListener(
  'message',
  (event: MessageEvent<string>) => void showContent(JSON.parse(event.data)).catch(reportFailure),
  { capture: true, once: true },
);
window.addEventListener('load', () => postEvent({ type: 'ready' }));
