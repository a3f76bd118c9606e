import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { nativeMap } from '@/services/native/map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      animateToRegion: mockAnimateToRegion,
      animateCamera: jest.fn(),
      // A map on which one point is one degree, with north up.
      getCamera: async () => ({ center: { latitude: 24, longitude: 46 } }),
      pointForCoordinate: async ({ latitude, longitude }) => ({ x: longitude, y: 90 - latitude }),
      coordinateForPoint: async ({ x, y }) => ({ latitude: 90 - y, longitude: x }),
    }));
    return <View testID="native-map" {...props} />;
  }
  const Marker = (props) => <View testID="native-marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const { Canvas, Marker } = nativeMap;
const OLAYA = { lat: 24.6951, lng: 46.6802 };
const AQIQ = { lat: 24.7655, lng: 46.6171 };
const REGION = { latitude: 24.7, longitude: 46.7 };

const getNativeView = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });
const fireMapEvent = (...args) => fireEvent(getNativeView('native-map'), ...args);

function prepareMap() {
  fireMapEvent('layout', { nativeEvent: { layout: { height: 300 } } });
  fireMapEvent('mapReady');
  mockAnimateToRegion.mockClear();
}

beforeEach(() => mockAnimateToRegion.mockClear());

test('the camera waits for the layout as well as the map', () => {
  render(<Canvas focus={[OLAYA]} />);

  fireMapEvent('mapReady');

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('new points alone leave the camera to the customer', () => {
  render(<Canvas focus={[OLAYA]} focusKey={1} />);
  prepareMap();

  screen.rerender(<Canvas focus={[AQIQ]} focusKey={1} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('a new focus key frames the points', () => {
  render(<Canvas focus={[OLAYA]} focusKey={1} />);
  prepareMap();

  screen.rerender(<Canvas focus={[AQIQ]} focusKey={2} />);

  expect(mockAnimateToRegion.mock.calls[0][0]).toMatchObject({ latitude: AQIQ.lat });
});

test.each([
  [true, [[{ lat: 24.7, lng: 46.7 }]]],
  [false, []],
])('a camera move with isGesture %s reports %j', (isGesture, expectedCalls) => {
  const onPanEnd = jest.fn();
  render(<Canvas focus={[OLAYA]} onPanEnd={onPanEnd} />);
  prepareMap();

  fireMapEvent('regionChangeStart', REGION, { isGesture });
  fireMapEvent('regionChangeComplete', REGION, { isGesture });

  expect(onPanEnd.mock.calls).toEqual(expectedCalls);
});

test('panning by an offset reports the point at that offset', async () => {
  const map = createRef();
  const onPanEnd = jest.fn();
  render(<Canvas ref={map} focus={[OLAYA]} onPanEnd={onPanEnd} />);

  await map.current.panBy({ x: 2, y: 1 });

  expect(onPanEnd).toHaveBeenCalledWith({ lat: 23, lng: 48 });
});

test('insets taller than the map leave part of it to frame the points', () => {
  render(<Canvas focus={[OLAYA]} insets={{ top: 110, bottom: 330 }} />);

  prepareMap();

  expect(getNativeView('native-map').props.mapPadding).toMatchObject({ top: 55, bottom: 165 });
});

test('a map that is not interactive leaves touches to the views around it', () => {
  render(<Canvas focus={[OLAYA]} interactive={false} />);

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});

test('a map that loads again gets new markers', () => {
  render(
    <Canvas focus={[OLAYA]}>
      <Marker kind="van" position={OLAYA} />
    </Canvas>,
  );
  prepareMap();
  const firstMarker = getNativeView('native-marker');

  fireMapEvent('mapReady');

  expect(getNativeView('native-marker') === firstMarker).toBe(false);
});

test('a marker passes its bitmap in the property that the platform draws', () => {
  const expectedProperty = Platform.select({ ios: 'icon', android: 'image' });

  render(<Marker kind="van" position={OLAYA} />);

  expect(getNativeView('native-marker').props[expectedProperty]).toBeDefined();
});
