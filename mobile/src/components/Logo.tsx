import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import logoImage from '../../assets/images/logo.png';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={logoImage} style={{ width: size, height: size, borderRadius: size * 0.28 }} />
    </View>
  );
}
