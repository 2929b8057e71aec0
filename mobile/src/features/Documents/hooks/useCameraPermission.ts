import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useObservable } from '../../../hooks/useObservable';
import type { CameraPermission } from '../../../services/device/camera/Camera';

interface CameraPermissionState {
  /** Null until the system has answered. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

/** Reads the permission again on a return to the foreground, because the user may have changed it in the settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera, crashReporter, isInForeground } = useServices();
  const isActive = useObservable(isInForeground);
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  // Android stays `undetermined` after a first refusal.
  const [wasDenied, setWasDenied] = useState(false);

  useEffect(() => {
    camera.getPermission().then(setPermission, crashReporter.reportError);
  }, [camera, crashReporter, isActive]);

  function requestPermission(): void {
    camera
      .requestPermission()
      .then((isGranted) => (isGranted ? setPermission('granted') : setWasDenied(true)), crashReporter.reportError);
  }

  return { permission: wasDenied && permission !== 'granted' ? 'denied' : permission, requestPermission };
}
