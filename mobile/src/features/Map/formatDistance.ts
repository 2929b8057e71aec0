import type { TFunction } from 'i18next';

/** Returns `8 m`, `240 m`, `1.3 km` or `339 km`. */
export function formatDistance(t: TFunction, distanceM: number): string {
  const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return t('map.distance.metres', { value: roundedM });
  const kilometres = (roundedM / 1000).toFixed(roundedM < 10_000 ? 1 : 0);
  return t('map.distance.kilometres', { value: kilometres.replace('.', t('map.distance.decimalSeparator')) });
}
