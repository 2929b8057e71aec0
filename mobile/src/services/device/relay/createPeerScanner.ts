import { MINUTE_MS } from '@qafila/domain';
import { ScanMode, type BleManager } from 'react-native-ble-plx';

import type { WritableObservable } from '../../../utils/createObservable';

const PEER_TIMEOUT_MS = 30_000;
const EXPIRY_INTERVAL_MS = 5_000;
const MAX_PEER_COUNT = 100;
/** Android stops reporting the results of a scan that has run for 30 minutes. */
const RESTART_INTERVAL_MS = 10 * MINUTE_MS;

export interface PeerScanner {
  startScan: (serviceUuid: string) => Promise<void>;
  stopScan: () => Promise<void>;
}

/** Keeps `peerIds` equal to the devices whose advertisement was received within PEER_TIMEOUT_MS. */
export function createPeerScanner(
  getManager: () => BleManager,
  peerIds: WritableObservable<string[]>,
  onError: (error: unknown) => void,
): PeerScanner {
  const lastSeenTimes = new Map<string, number>();
  let timers: ReturnType<typeof setInterval>[] = [];

  function removeExpiredPeers(): void {
    for (const [peerId, lastSeenAtMs] of lastSeenTimes) {
      if (Date.now() - lastSeenAtMs >= PEER_TIMEOUT_MS) lastSeenTimes.delete(peerId);
    }
    if (lastSeenTimes.size !== peerIds.getValue().length) peerIds.setValue([...lastSeenTimes.keys()]);
  }

  function recordAdvertisement(peerId: string): void {
    // Android suspends timers in the background, while scan results keep arriving.
    removeExpiredPeers();
    const isNewPeer = !lastSeenTimes.has(peerId);
    if (isNewPeer && lastSeenTimes.size >= MAX_PEER_COUNT) return;
    lastSeenTimes.set(peerId, Date.now());
    if (isNewPeer) peerIds.setValue([...lastSeenTimes.keys()]);
  }

  async function restartDeviceScan(serviceUuid: string): Promise<void> {
    const options = { allowDuplicates: true, scanMode: ScanMode.Balanced };
    await getManager().stopDeviceScan();
    await getManager().startDeviceScan([serviceUuid], options, (error, device) => {
      if (device) recordAdvertisement(device.id);
      else onError(error);
    });
  }

  return {
    startScan(serviceUuid) {
      timers = [
        setInterval(removeExpiredPeers, EXPIRY_INTERVAL_MS),
        setInterval(() => restartDeviceScan(serviceUuid).catch(onError), RESTART_INTERVAL_MS),
      ];
      return restartDeviceScan(serviceUuid);
    },
    stopScan() {
      timers.forEach(clearInterval);
      lastSeenTimes.clear();
      peerIds.setValue([]);
      return getManager().stopDeviceScan();
    },
  };
}
