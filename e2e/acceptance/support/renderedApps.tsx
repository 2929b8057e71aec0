import type { FakeDevice } from '@qafila/dev/fakes/createFakeDevice';
import { App } from '@qafila/mobile/src/App';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Testing Library has one root, so all phones of a test share it. The value is null while an app is stopped. */
const appElements = new Map<string, ReactElement | null>();

afterEach(() => appElements.clear());

function setAppElement(deviceId: string, element: ReactElement | null): void {
  const renderRoot = appElements.size === 0 ? render : screen.rerender;
  appElements.set(deviceId, element);
  renderRoot(
    <View>
      {[...appElements].map(([id, appElement]) => (
        <View key={id} testID={id}>
          {appElement}
        </View>
      ))}
    </View>,
  );
}

export function mountApp({ deviceId, services }: FakeDevice): void {
  setAppElement(deviceId, <App services={services} />);
}

export function unmountApp({ deviceId }: FakeDevice): void {
  setAppElement(deviceId, null);
}
