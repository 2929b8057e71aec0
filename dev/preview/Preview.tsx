import { App } from '@qafila/mobile/src/App';
import { useObservable } from '@qafila/mobile/src/hooks/useObservable';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { PreviewPhone } from './createPreviewPhone';
import { DevPanel } from './DevPanel';
import { PanelButton, PANEL_COLORS } from './panelControls';
import { PhoneChrome } from './PhoneChrome';
import { previewOptions } from './previewOptions';

const MIN_FRAMED_VIEWPORT_WIDTH = 720;

export function Preview({ phone }: { phone: PreviewPhone }): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_FRAMED_VIEWPORT_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  // react-native-web mirrors the subtree of a View that has `dir`.
  const directionProps = { dir: useObservable(phone.device.layoutDirection) };
  const app = (
    <View testID="app" className="flex-1" {...directionProps}>
      <App key={useObservable(phone.launchCount)} services={phone.services} />
    </View>
  );

  if (previewOptions.isScreenshotMode) return <PhoneChrome>{app}</PhoneChrome>;

  if (isNarrow) {
    return (
      <View className="flex-1" style={PANEL_COLORS}>
        {app}
        {isPanelOpen && (
          <View className="absolute inset-0 bg-background px-5 py-12">
            <DevPanel phone={phone} />
          </View>
        )}
        <View className="absolute -end-2 top-1/2 opacity-60">
          <PanelButton label="Dev" onPress={() => setIsPanelOpen(!isPanelOpen)} />
        </View>
      </View>
    );
  }

  return (
    <View className="flex-1 flex-row items-center justify-center gap-8 bg-divider p-3" style={PANEL_COLORS}>
      <View className="h-full max-h-[860px] w-[406px] overflow-hidden rounded-[50px] border-8 border-scrim">
        <PhoneChrome>{app}</PhoneChrome>
      </View>
      <View className="h-full max-h-[860px] w-64">
        <DevPanel phone={phone} />
      </View>
    </View>
  );
}
