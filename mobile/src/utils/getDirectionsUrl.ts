import type { Coordinates, DevicePlatform } from '@qafila/domain';

/** Returns the link that opens walking directions in the platform's navigation app. A string is an address. */
export function getDirectionsUrl(platform: DevicePlatform, destination: Coordinates | string): string {
  const query =
    typeof destination === 'string' ? encodeURIComponent(destination) : `${destination.lat},${destination.lng}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${query}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${query}&travelmode=walking`;
}
