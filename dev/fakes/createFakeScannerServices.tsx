import type { Camera, CameraPreviewProps } from '@qafila/mobile/src/services/device/camera/Camera';
import axios from 'axios';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';

import { getSpecimens, type SpecimenName } from '../specimens/specimens';

import type { FakeFileSystem } from './createFakeFileSystem';
import { createFakeTextRecognizer, type FakeTextRecognizer } from './createFakeTextRecognizer';
import type { FakeDeviceContext } from './FakeDeviceContext';
import { SpecimenPicker } from './SpecimenPicker';

/** The camera photographs a specimen that the dev server renders, and hands its zone to the text recogniser. */
export function createFakeScannerServices(
  { serverUrl, permissions }: FakeDeviceContext,
  fileSystem: FakeFileSystem,
): { camera: Camera; textRecognizer: FakeTextRecognizer } {
  const textRecognizer = createFakeTextRecognizer();
  let wasPermissionRequested = false;

  async function photographSpecimen(name: SpecimenName): Promise<string> {
    const url = `${serverUrl}/dev/specimens/${encodeURIComponent(name)}`;
    const { data } = await axios.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
    textRecognizer.setNextText(`SPECIMEN\n${getSpecimens()[name].mrz}`);
    return fileSystem.createCacheFile('still.jpg', new Uint8Array(data));
  }

  function FakeCameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
    const [specimenName, setSpecimenName] = useState<SpecimenName>('Valid passport');
    useImperativeHandle(ref, () => ({ takePicture: () => photographSpecimen(specimenName) }));
    useEffect(() => onReady(), [onReady]);
    return <SpecimenPicker selectedName={specimenName} onSelect={setSpecimenName} />;
  }

  const camera: Camera = {
    async getPermission() {
      if (!wasPermissionRequested) return 'undetermined';
      return permissions.camera.getValue() ? 'granted' : 'denied';
    },
    async requestPermission() {
      wasPermissionRequested = true;
      return permissions.camera.getValue();
    },
    Preview: FakeCameraPreview,
  };
  return { camera, textRecognizer };
}
