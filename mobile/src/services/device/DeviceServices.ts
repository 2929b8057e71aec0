import type { DevicePlatform } from '@qafila/domain';
import type { ComponentType } from 'react';

import type { Appearance } from '../../store/settingsSlice';
import type { Observable } from '../../utils/createObservable';

import type { CreateAudioPlayer } from './audio/AudioPlayer';
import type { Camera } from './camera/Camera';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { DocumentViewProps } from './documentView/DocumentViewProps';
import type { FeedbackServices } from './feedback/FeedbackServices';
import type { FileDeviceServices } from './files/FileDeviceServices';
import type { LocationProvider } from './location/LocationProvider';
import type { MapViewProps } from './map/MapViewProps';
import type { PushGateway } from './push/PushGateway';
import type { RelayTransport } from './relay/RelayTransport';
import type { Sqlite } from './sqlite/Sqlite';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TextRecognizer } from './textRecognition/TextRecognizer';
import type { TimePickerProps } from './timePicker/TimePickerProps';

export interface DeviceInfo {
  platform: DevicePlatform;
  /** ISO 639-1 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  appVersion: string;
}

/** Everything that the app needs from the phone. An entry point hands it to App. */
export interface DeviceServices extends FileDeviceServices, FeedbackServices {
  serverUrl: string;
  deviceInfo: DeviceInfo;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  sqlite: Sqlite;
  camera: Camera;
  textRecognizer: TextRecognizer;
  DocumentView: ComponentType<DocumentViewProps>;
  /** False when the phone has no network connection at all. */
  isOnline: Observable<boolean>;
  isInForeground: Observable<boolean>;
  location: LocationProvider;
  /** Null on an Android build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
  createAudioPlayer: CreateAudioPlayer;
  generateUuid: () => string;
  /** Cryptographically secure. */
  generateRandomBytes: (byteCount: number) => Uint8Array;
  relayTransport: RelayTransport;
  copyText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** Applies the chosen appearance to the keyboard and the system's dialogs. */
  setAppearance: (appearance: Appearance) => void;
  /** May reload the app. */
  setLayoutDirection: (direction: 'ltr' | 'rtl') => Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
}
