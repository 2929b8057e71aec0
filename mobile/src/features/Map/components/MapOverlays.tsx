import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '../../../components';
import { useBottomInset } from '../../../components/layout/useBottomInset';
import type { MapViewProps } from '../../../services/device/map/MapViewProps';
import { SHADOWS } from '../../../theme/tokens';

import { SharingCard } from './SharingCard';

const OVERLAY_GAP = 10;
const CONTROL_HEIGHT = 48;

interface MapOverlaysProps {
  renderMap: (padding: MapViewProps['padding']) => ReactElement;
  controls: ReactNode;
  card: ReactNode;
  /** Replaces the other overlays. */
  sheet: ReactNode;
}

/** Lays the sharing card, the controls and a card over a full-screen map. With large text the cards scroll. */
export function MapOverlays({ renderMap, controls, card, sheet }: MapOverlaysProps): ReactElement {
  const top = useSafeAreaInsets().top + OVERLAY_GAP;
  const bottom = useBottomInset() + OVERLAY_GAP;
  const [topHeight, setTopHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const controlsBottom = bottom + cardHeight + OVERLAY_GAP;

  return (
    <View className="flex-1 bg-background">
      <View className="flex-1" aria-hidden={Boolean(sheet)}>
        {renderMap({ top: top + topHeight, bottom: controlsBottom + CONTROL_HEIGHT })}
      </View>
      {sheet || (
        <>
          <View
            className="absolute inset-x-0 max-h-[36%]"
            style={{ top }}
            onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
          >
            <ScrollView alwaysBounceVertical={false}>
              <View className="gap-2 px-5 pb-2">
                <SharingCard />
              </View>
              <ConnectionBanner />
            </ScrollView>
          </View>
          <View
            className="absolute end-3 flex-row rounded-full border border-divider bg-surface px-1"
            style={{ bottom: controlsBottom, ...SHADOWS.floating }}
          >
            {controls}
          </View>
          <View
            className="absolute inset-x-3 max-h-[42%]"
            style={{ bottom }}
            onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          >
            <ScrollView alwaysBounceVertical={false}>{card}</ScrollView>
          </View>
        </>
      )}
    </View>
  );
}
