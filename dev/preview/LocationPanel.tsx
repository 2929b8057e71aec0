import { HOLY_CITY_COORDINATES } from '@qafila/domain';
import type { ReactElement } from 'react';

import type { FakeLocationProvider } from '../fakes/createFakeLocationProvider';
import { offsetCoordinates } from '../fakes/map/projection';

import { PanelButton, PanelSection, PanelSwitch } from './panelControls';

const AREA_WIDTH_M = 700;

export function LocationPanel({ location }: { location: FakeLocationProvider }): ReactElement {
  function movePhone(): void {
    const offset = { x: (Math.random() - 0.5) * AREA_WIDTH_M, y: (Math.random() - 0.5) * AREA_WIDTH_M };
    location.coordinates.setValue(offsetCoordinates(HOLY_CITY_COORDINATES.makkah, offset));
  }

  return (
    <PanelSection title="Location">
      <PanelSwitch label="Location services" observable={location.areServicesEnabled} />
      <PanelButton label="Move around the Haram" onPress={movePhone} />
    </PanelSection>
  );
}
