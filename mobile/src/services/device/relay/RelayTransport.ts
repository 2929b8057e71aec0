import type { Observable, Unsubscribe } from '../../../utils/createObservable';

/** `locationOff` occurs up to Android 11, where a Bluetooth scan needs location services. */
export type RelayTransportStatus =
  'starting' | 'active' | 'unsupported' | 'poweredOff' | 'permissionDenied' | 'locationOff' | 'failed';

/** `centralId` identifies the writer's connection. It is unrelated to that phone's entry in `peerIds`. */
export type FragmentListener = (centralId: string, fragment: Uint8Array) => void;

/** A connection could not be opened or was dropped, which is routine among moving phones. */
export class RelayConnectionError extends Error {
  override readonly name = 'RelayConnectionError';
}

export interface RelayConnection {
  mtu: number;
  /** Resolves when the peer has acknowledged the write. */
  writeFragment: (fragment: Uint8Array) => Promise<void>;
}

export interface RelayTransport {
  status: Observable<RelayTransportStatus>;
  /** The phones in range that advertise the same service. */
  peerIds: Observable<string[]>;
  /** Advertises and scans whenever Bluetooth is usable, until the returned function is called. May prompt the user. */
  startTransport: (serviceUuid: string, onFragment: FragmentListener) => Unsubscribe;
  /** Connects, runs `transfer` and disconnects. Rejects with a RelayConnectionError when the connection fails. */
  runWithConnection: (peerId: string, transfer: (connection: RelayConnection) => Promise<void>) => Promise<void>;
}
