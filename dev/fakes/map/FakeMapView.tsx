import type { Coordinates } from '@qafila/domain';
import type { MapViewProps } from '@qafila/mobile/src/services/device/map/MapViewProps';
import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { FakeMapPin } from './FakeMapPin';
import { MapDrawing } from './MapDrawing';
import {
  getMetresPerLngDegree,
  METRES_PER_DEGREE,
  offsetCoordinates,
  projectCoordinates,
  type Offset,
} from './projection';

const MAX_TAP_DISTANCE = 6;
const MIN_VISIBLE_HEIGHT = 120;
const NO_PADDING = { top: 0, bottom: 0 };

/** An offline drawing that can be dragged and tapped. Pins are at their real coordinates. */
export function FakeMapView({
  pins,
  selectedPinId,
  ownPosition,
  region,
  padding = NO_PADDING,
  onPressPin,
  onPressMap,
}: MapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 390, height: 844 });
  const [drag, setDrag] = useState<{ region: object; center: Coordinates } | null>(null);
  const center = drag?.region === region ? drag.center : region;
  const [touchStart, setTouchStart] = useState({ pageX: 0, pageY: 0, center });

  const visibleHeight = Math.max(MIN_VISIBLE_HEIGHT, height - padding.top - padding.bottom);
  const centerY = (height + padding.top - padding.bottom) / 2;
  const scale = Math.min(
    width / (region.lngSpan * getMetresPerLngDegree(region)),
    visibleHeight / (region.latSpan * METRES_PER_DEGREE),
  );

  function getViewOffset(coordinates: Coordinates): Offset {
    const { x, y } = projectCoordinates(center, coordinates, scale);
    return { x: width / 2 + x, y: centerY + y };
  }

  /** Pins are translated from the view's centre, because `left` mirrors in a right-to-left layout. */
  function getCenterOffset(coordinates: Coordinates): Offset {
    const { x, y } = getViewOffset(coordinates);
    return { x: x - width / 2, y: y - height / 2 };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const offset = { x: (touchStart.pageX - pageX) / scale, y: (touchStart.pageY - pageY) / scale };
    setDrag({ region, center: offsetCoordinates(touchStart.center, offset) });
  }

  function handleRelease({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent): void {
    if (Math.hypot(pageX - touchStart.pageX, pageY - touchStart.pageY) > MAX_TAP_DISTANCE) return;
    onPressMap(offsetCoordinates(center, { x: (locationX - width / 2) / scale, y: (locationY - centerY) / scale }));
  }

  const ownOffset = ownPosition && getCenterOffset(ownPosition);

  return (
    <View
      className="absolute inset-0 items-center justify-center overflow-hidden"
      // A hidden screen has no size in the browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <View
        testID="map"
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) => setTouchStart({ pageX, pageY, center })}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
      >
        <MapDrawing scale={scale} getViewOffset={getViewOffset} />
      </View>
      {pins.map((pin) => (
        <FakeMapPin
          key={pin.id}
          {...pin}
          {...getCenterOffset(pin)}
          isSelected={pin.id === selectedPinId}
          onPress={onPressPin}
        />
      ))}
      {ownOffset && (
        <View
          className="absolute size-12 items-center justify-center rounded-full bg-progress/20"
          style={{ pointerEvents: 'none', transform: [{ translateX: ownOffset.x }, { translateY: ownOffset.y }] }}
        >
          <View className="size-5 rounded-full border-[3px] border-onHero bg-progress" />
        </View>
      )}
    </View>
  );
}
