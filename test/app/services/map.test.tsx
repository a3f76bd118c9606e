import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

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
  return { __esModule: true, default: MapView, PROVIDER_GOOGLE: 'google' };
});

const { Canvas } = nativeMap;
const OLAYA = { lat: 24.6951, lng: 46.6802 };
const AQIQ = { lat: 24.7655, lng: 46.6171 };
const REGION = { latitude: 24.7, longitude: 46.7 };

const fireMapEvent = (...args) =>
  fireEvent(screen.getByTestId('native-map', { includeHiddenElements: true }), ...args);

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
