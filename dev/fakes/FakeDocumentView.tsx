import { AppText } from '@qafila/mobile/src/components';
import type { DocumentViewProps } from '@qafila/mobile/src/services/device/documentView/DocumentViewProps';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

/** Describes the file that it receives. The real viewer page needs a browser engine. */
export function FakeDocumentView({ content, onResult }: DocumentViewProps): ReactElement {
  const reportLoaded = useEffectEvent(() => onResult({ type: 'loaded', pageCount: 1 }));
  useEffect(() => reportLoaded(), []);

  return <AppText align="center">{`${content.mime}, ${atob(content.base64).length} bytes`}</AppText>;
}
