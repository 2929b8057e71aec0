import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { renderWithProviders } from '../../../../test-utils/renderWithProviders';
import { getNativeMapView } from '../getNativeMapView';
import { NativeMapView } from '../NativeMapView';

jest.mock('react-native-maps', () => {
  class Marker extends require('react').Component {
    showCallout = jest.fn();
    render = () => null;
  }
  return { __esModule: true, default: 'MapView', Marker };
});

const pin = { id: 'leader', kind: 'staff', lat: 21.42, lng: 39.82, title: 'Yusuf Kaya', description: 'Leader' };
const coordinate = { latitude: 21.42, longitude: 39.82 };

async function renderMap(props = {}) {
  const listeners = { onPressPin: jest.fn(), onPressMap: jest.fn() };
  const region = { lat: 21.42, lng: 39.82, latSpan: 0.01, lngSpan: 0.01 };
  await renderWithProviders(
    <NativeMapView
      pins={[pin]}
      ownPosition={null}
      region={region}
      padding={{ top: 1, bottom: 2 }}
      {...listeners}
      {...props}
    />,
  );
  return { ...listeners, map: screen.UNSAFE_getByType('MapView'), marker: screen.UNSAFE_getByType(Marker) };
}

it('draws a pin as an image marker with its text in the callout', async () => {
  const { marker } = await renderMap();

  expect(marker.props).toMatchObject({
    coordinate,
    title: 'Yusuf Kaya',
    description: 'Leader',
    image: expect.anything(),
  });
});

it('opens the callout of the selected pin', async () => {
  const { map, marker } = await renderMap({ selectedPinId: 'leader' });

  fireEvent(map, 'mapReady');

  expect(marker.instance.showCallout).toHaveBeenCalled();
});

it('reports a marker press as a pin press only', async () => {
  const { map, marker, onPressPin, onPressMap } = await renderMap();

  fireEvent.press(marker);
  fireEvent.press(map, { nativeEvent: { action: 'marker-press', coordinate } });

  expect(onPressPin).toHaveBeenCalledWith('leader');
  expect(onPressMap).not.toHaveBeenCalled();
});

it('reports the coordinates of a map press', async () => {
  const { map, onPressMap } = await renderMap();

  fireEvent.press(map, { nativeEvent: { coordinate } });

  expect(onPressMap).toHaveBeenCalledWith({ lat: 21.42, lng: 39.82 });
});

it('sets the padding only after the map is ready', async () => {
  const { map } = await renderMap();
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, 'mapReady');

  expect(map.props.mapPadding).toMatchObject({ top: 1, bottom: 2 });
});

it.each([
  ['ios', NativeMapView],
  ['android', null],
])('selects the view for %s without a Google Maps key', (platform, expectedView) => {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);

  expect(getNativeMapView()).toBe(expectedView);
  replacement.restore();
});
