import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import madinahDawn from '../../assets/images/madinah-dawn.webp';
import madinahDay from '../../assets/images/madinah-day.webp';
import madinahNight from '../../assets/images/madinah-night.webp';
import makkahDawn from '../../assets/images/makkah-dawn.webp';
import makkahDay from '../../assets/images/makkah-day.webp';
import makkahNight from '../../assets/images/makkah-night.webp';

const COVER_IMAGES = { makkahDawn, madinahNight, makkahDay, madinahDawn, makkahNight, madinahDay };
const TOUR_COVERS: CoverName[] = [
  'makkahDawn',
  'madinahNight',
  'makkahDay',
  'madinahDawn',
  'makkahNight',
  'madinahDay',
];

export type CoverName = keyof typeof COVER_IMAGES;

/** Derived from the id, so that a tour has the same cover on every phone. */
export function getTourCover(tourId: string): CoverName {
  return TOUR_COVERS[parseInt(tourId.slice(-4), 16) % TOUR_COVERS.length] ?? 'makkahDawn';
}

interface CoverProps {
  name: CoverName;
  className?: string;
  style?: ViewStyle;
}

/** A decorative illustration that fills its box. Children are drawn over it. */
export function Cover({ name, className, style, children }: PropsWithChildren<CoverProps>): ReactElement {
  return (
    <View className={clsx('overflow-hidden bg-divider', className)} style={style}>
      <View aria-hidden className="absolute inset-0">
        <Image
          source={COVER_IMAGES[name]}
          contentFit="cover"
          contentPosition="bottom"
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}
