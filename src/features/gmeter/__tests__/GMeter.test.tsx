import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { FrameFeed, NO_SIGNAL_FRAME } from '@/features/gauges/FrameFeed';
import { GaugeContext } from '@/features/gauges/GaugeContext';
import { COCKPIT_SCHEMES } from '@/theme/cockpitSchemes';

import { GMeter } from '../GMeter';

function renderMeter() {
  jest.useFakeTimers();
  const feed = new FrameFeed();
  const push = (changes) =>
    act(() => feed.push({ ...NO_SIGNAL_FRAME, calibration: 'calibrated', longG: 0, ...changes }));
  push({});
  const onRender = jest.fn();
  render(
    <GaugeContext value={{ feed, scheme: COCKPIT_SCHEMES[0], fontScale: 1, vehicleType: 'car' }}>
      <Profiler id="meter" onRender={onRender}>
        <GMeter
          box={{ left: 0, top: 0, width: 300, height: 300 }}
          look="rings"
          withNumbers={false}
        />
      </Profiler>
    </GaugeContext>,
  );
  return { push, onRender };
}

function dotYAfter(ms) {
  act(() => jest.advanceTimersByTime(ms));
  return getAnimatedStyle(screen.getByTestId('g-dot')).transform[1].translateY;
}

test('the dot glides through a step, and is past half way within three display frames', () => {
  const { push } = renderMeter();
  const restY = dotYAfter(100);
  push({ longG: -1 });
  const earlyY = dotYAfter(20);
  const soonY = dotYAfter(30);
  const endY = dotYAfter(200);
  expect(endY).toBeGreaterThan(restY + 100);
  expect(earlyY).toBeLessThan(endY);
  expect(soonY).toBeGreaterThan((restY + endY) / 2);
});

test('moving the dot re-renders nothing', () => {
  const { push, onRender } = renderMeter();
  onRender.mockClear();
  for (let frame = 1; frame <= 20; frame++) push({ timeS: frame / 20, longG: frame / 25 });
  expect(onRender).not.toHaveBeenCalled();
});

test('a word replaces the dot until the mount is known', () => {
  const { push } = renderMeter();
  push({ calibration: 'uncalibrated' });
  expect(screen.getByText('Uncalibrated')).toBeOnTheScreen();
  expect(screen.queryByTestId('g-dot')).toBeNull();
});
