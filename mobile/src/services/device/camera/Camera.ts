import type { ComponentType, Ref } from 'react';

/** `undetermined` means that the system can still show its prompt. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface CameraHandle {
  /** Returns the URI of a cache file, which the caller deletes. */
  takePicture: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** The camera did not start, for example because another app holds it. */
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  /** Returns true when the user grants it. */
  requestPermission: () => Promise<boolean>;
  /** The back camera's live picture, which fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
