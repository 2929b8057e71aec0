import viewerAssetId from '@qafila/mobile/assets/generated/viewer.html';
import type { DocumentViewProps } from '@qafila/mobile/src/services/device/documentView/DocumentViewProps';
import type { ViewerEvent } from '@qafila/mobile/src/services/device/documentView/viewerProtocol';
import axios from 'axios';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

/** Gives the page the object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>";

/** Hosts the app's viewer page in an iframe. */
export function BrowserDocumentView({ content, label, onResult }: DocumentViewProps): ReactElement | null {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string | null>(null);

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    const frameWindow = frameRef.current?.contentWindow;
    if (!frameWindow || source !== frameWindow) return;
    const event: ViewerEvent = JSON.parse(data);
    if (event.type === 'ready') frameWindow.postMessage(JSON.stringify(content), '*');
    else onResult(event);
  });
  const handleLoadError = useEffectEvent(() => onResult({ type: 'failed', reason: 'viewerUnavailable' }));

  useEffect(() => {
    axios.get<string>(Asset.fromModule(viewerAssetId).uri).then(
      ({ data }) => setHtml(data + BRIDGE_SCRIPT),
      () => handleLoadError(),
    );
    const listener = (event: MessageEvent<string>): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  if (!html) return null;
  return <iframe ref={frameRef} title={label} srcDoc={html} sandbox="allow-scripts" style={{ flex: 1, border: 0 }} />;
}
