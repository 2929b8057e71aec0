import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Each offset is a fraction, from -1 to 1, of the zoomed image's overflow, so zooming out also centres the image.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflow = (scale.get() - 1) / 2;
    if (overflow === 0) return;
    offsetX.set(clamp(offsetX.get() + changeX / (overflow * width), -1, 1));
    offsetY.set(clamp(offsetY.get() + changeY / (overflow * height), -1, 1));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * overflow * width },
        { translateY: offsetY.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
