import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { drawn } from 'react-native-maps';

import { SPEED_COLOURS } from '@/theme/results';

import { eastwardSamples } from '../../../../__integration__/support/storedDrives';
import { colouredRoute } from '../map/colouredRoute';
import { MapView } from '../map/MapView';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const samples = eastwardSamples(10, (timeS) => 4 * timeS);
const route = colouredRoute(samples);
const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function layOutPlainMap() {
  fireEvent(screen.getByTestId('plain-map'), 'layout', { nativeEvent: { layout: { width: 356 } } });
}
const markerX = () =>
  screen.getByTestId('map-marker').props.style.flat()[2].transform[0].translateX;

function onAndroid(hasGoogleMapsKey) {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(Constants, 'expoConfig', { extra: { hasGoogleMapsKey } });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('draws the whole route from blue to red, and moves only the marker', () => {
  render(<MapView route={route} marker={samples[0]} />);
  const polylines = [...drawn.polylines];

  expect(polylines.map((line) => line.strokeColor)).toEqual(SPEED_COLOURS);
  expect(polylines.flatMap((line, i) => line.coordinates.slice(i && 1))).toEqual(
    samples.map(coordinateOf),
  );

  screen.rerender(<MapView route={route} marker={samples[120]} />);
  expect(drawn.markers.map((marker) => marker.coordinate)).toEqual([coordinateOf(samples[120])]);
  drawn.polylines.forEach((line, i) => expect(line).toBe(polylines[i]));
});

test('frames a route that crosses the date line', () => {
  render(<MapView route={colouredRoute(eastwardSamples(10, () => 30, 179.999))} />);
  const { longitude, longitudeDelta } = drawn.maps[0].initialRegion;

  expect(Math.abs(longitude)).toBeCloseTo(180, 2);
  expect(longitudeDelta).toBeGreaterThan(0.004);
  expect(longitudeDelta).toBeLessThan(0.01);
});

test('keeps an hour of changing speeds to a few hundred polylines', () => {
  const hour = eastwardSamples(3600, (timeS) => 25 + 20 * Math.sin(timeS / 2));
  render(<MapView route={colouredRoute(hour)} />);
  expect(drawn.polylines.length).toBeLessThanOrEqual(401);
});

test('offers the plain route, on which the marker still moves', () => {
  render(<MapView route={route} marker={samples[0]} />);
  fireEvent.press(screen.getByRole('button', { name: 'Show the plain route' }));
  layOutPlainMap();

  expect(drawn.maps).toEqual([]);
  expect(markerX()).toBeCloseTo(20);
  screen.rerender(<MapView route={route} marker={samples.at(-1)} />);
  expect(markerX()).toBeCloseTo(336);
});

test('never mounts Android’s map without a key', () => {
  onAndroid(false);
  render(<MapView route={route} />);

  expect(drawn.maps).toEqual([]);
  expect(screen.getByTestId('plain-map')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['falls back when Android’s tiles never load', false],
  ['keeps Android’s map once its tiles have loaded', true],
])('%s', (_, tilesLoad) => {
  onAndroid(true);
  render(<MapView route={route} />);
  if (tilesLoad) act(() => drawn.maps[0].onMapLoaded());
  act(() => jest.advanceTimersByTime(10_000));

  expect(drawn.maps).toHaveLength(tilesLoad ? 1 : 0);
  expect(screen.queryAllByTestId('plain-map')).toHaveLength(tilesLoad ? 0 : 1);
});
