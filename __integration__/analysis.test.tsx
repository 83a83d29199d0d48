import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { drawn } from 'react-native-maps';

import { MPS_PER_MPH } from '@/engine/units';
import { CHART } from '@/theme/results';

import { buyPro, launchApp, press, settle } from './support/app';
import { openRecording, recordingOf, textOf } from './support/recordings';

const CHART_WIDTH = 320;
const { left, right } = CHART.margin;

async function analyse(mode, user = {}) {
  const { library } = (await launchApp(user)).data;
  await openRecording(recordingOf(mode));
  await press('Analyse');
  for (const chart of screen.queryAllByRole('slider')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  }
  await settle();
  const [{ id }] = await library.driveList(true);
  return (await library.trace(id, true)).samples;
}

async function dragTo(share) {
  const x = left + share * (CHART_WIDTH - left - right);
  await act(async () => fireGestureHandler(getByGestureTestId('speed-chart-drag'), [{ x }]));
  await settle();
}

const reading = (testID) => textOf(screen.getByTestId(testID));

beforeEach(() => shareAsync.mockClear());

test('acceptance 6: dragging the cursor moves the map marker, and the speed matches the curve', async () => {
  const samples = await analyse('drag');

  for (const index of [20, 100, samples.length - 1]) {
    const { tMs, lat, lon, speedMps } = samples[index];
    await dragTo(tMs / samples.at(-1).tMs);

    expect(drawn.markers.map((marker) => marker.coordinate)).toEqual([
      { latitude: lat, longitude: lon },
    ]);
    expect(reading('cursor-speed')).toBe(`${(speedMps / MPS_PER_MPH).toFixed(1)} mph`);
    const [{ translateX }, { translateY }] = screen
      .getByTestId('speed-chart-dot')
      .props.style.flat()[2].transform;
    const round = (value) => Math.round(value * 10) / 10;
    expect(screen.getByTestId('curve').props.d).toContain(
      `${round(translateX)},${round(translateY)}`,
    );
  }
});

test('a screen reader steps the cursor along the curve', async () => {
  await analyse('drag');
  await dragTo(0.5);
  const before = parseFloat(reading('cursor-speed'));
  const curve = screen.getByRole('slider', { name: 'Speed curve' });
  fireEvent(curve, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await settle();

  expect(parseFloat(reading('cursor-speed'))).toBeLessThan(before);
  expect(curve.props['aria-valuetext']).toContain(reading('cursor-speed'));
});

test('a tap on a lap shows it over the best one, and a bike has its lean curve', async () => {
  await analyse('bike', { pro: true });
  const slower = screen.getAllByTestId(/^lap-\d/).find((lap) => !within(lap).queryByText('Best'));
  expect(screen.queryByTestId('reference-curve')).toBeNull();

  fireEvent.press(slower);
  await settle();
  expect(within(screen.getByTestId('speed-chart')).getByTestId('reference-curve')).toBeTruthy();
  expect(screen.getByText(/^Best lap \d+\.\d mph/)).toBeOnTheScreen();
  expect(screen.getByRole('slider', { name: 'Lean curve' })).toBeOnTheScreen();

  await press('Show all');
  expect(screen.queryByTestId('reference-curve')).toBeNull();
});

test('video needs Pro, shows its progress, can be cancelled, and is then shared', async () => {
  await analyse('brake');
  await press('Export video, Pro');
  await buyPro();

  await press('Export video');
  expect(screen.getByRole('progressbar', { name: 'Making the video' })).toBeOnTheScreen();
  await press('Cancel');
  await settle(1000);
  expect(shareAsync).not.toHaveBeenCalled();

  await press('Export video');
  await settle(1000);
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect([mimeType, String(files.get(uri).subarray(0, 6))]).toEqual(['image/gif', 'GIF89a']);
});
