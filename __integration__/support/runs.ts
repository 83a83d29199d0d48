import { dragRun, repeat, simulate, type Scenario } from '@/simulator';

const PAST_SIXTY_MPS = 31;

/** Launches to about 70 mph, with a stop after each. Every call is at the same strip. */
export const shortRuns = (count = 1, changes: Partial<Scenario> = {}) =>
  simulate({
    seed: 7,
    sensors: { motionHz: 25 },
    script: [repeat(count, dragRun({ toMps: PAST_SIXTY_MPS }))],
    ...changes,
  });
