import { useAssets } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import viewerAssetId from '../../../../assets/generated/viewer.html';

import type { DocumentViewProps } from './DocumentViewProps';
import type { ViewerEvent } from './viewerProtocol';

const TRANSPARENT_STYLE = { backgroundColor: 'transparent' };

export function NativeDocumentView({ content, label, onResult }: DocumentViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [assets, assetError] = useAssets(viewerAssetId);
  const pageUri = assets?.[0]?.localUri;

  function reportUnavailable(): void {
    onResult({ type: 'failed', reason: 'viewerUnavailable' });
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const event: ViewerEvent = JSON.parse(nativeEvent.data);
    if (event.type === 'ready') webViewRef.current?.postMessage(JSON.stringify(content));
    else onResult(event);
  }

  const handleAssetError = useEffectEvent(reportUnavailable);
  useEffect(() => {
    if (assetError) handleAssetError();
  }, [assetError]);

  if (!pageUri) return null;
  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ uri: pageUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={pageUri}
      allowsLinkPreview={false}
      cacheEnabled={false}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      style={TRANSPARENT_STYLE}
      onMessage={handleMessage}
      onError={reportUnavailable}
      onRenderProcessGone={reportUnavailable}
      onContentProcessDidTerminate={reportUnavailable}
    />
  );
}
