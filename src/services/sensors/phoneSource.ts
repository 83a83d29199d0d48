import { Platform } from 'react-native';

import { FRAME_PERIOD_S } from '@/engine/units';

import { FixMerger } from './FixMerger';
import { foreground } from './foreground';
import { feedLocations } from './locationFeed';
import { feedMotion } from './motionFeed';
import { MotionMerger } from './MotionMerger';
import { untilAborted, type PhoneOptions, type ReadingSource } from './types';

export function createPhoneSource({ motion, onProblem }: PhoneOptions): ReadingSource {
  // The wall clock, because the monotonic one stops while a locked phone sleeps between fixes.
  const startedAt = Date.now();
  const nowS = (): number => (Date.now() - startedAt) / 1000;

  return {
    nowS,
    async run(sink, signal) {
      // In the background deliveries are late, which says nothing about the clocks.
      const isSteady = (): boolean => !sink.mayAdjustClock() || !foreground.isActive();

      const fixes = new FixMerger(Platform.OS);
      feedLocations(
        (locations, channel) => sink.receive(fixes.add(locations, channel, nowS(), isSteady())),
        onProblem,
        signal,
      );

      if (motion) {
        const motions = new MotionMerger(Platform.OS === 'ios' ? -1 : 1);
        feedMotion(
          (acceleration) => {
            const reading = motions.addAcceleration(acceleration, nowS(), isSteady());
            if (reading) sink.receive([reading]);
          },
          (rotation) => motions.addRotation(rotation),
          signal,
        );
      }

      // Only for the screen. Android stops timers when locked, and fixes then drive everything.
      const timer = setInterval(() => sink.advanceTo(nowS()), FRAME_PERIOD_S * 1000);
      await untilAborted(signal);
      clearInterval(timer);
    },
  };
}
