import { mean } from '@/engine/math/series';
import { wait, wildFixes } from '@/simulator';

import { courseOf, drive, worst, type Drive } from './drives';

const meanSize = (errors: number[]) => mean(errors.map(Math.abs));
const shownAt = ({ live }: Drive, timeS: number) =>
  live.find((frame) => frame.timeS >= timeS)!.lap!;

describe('the live lap', () => {
  const result = drive({});
  const [first, second] = result.laps;

  it('appears once the line is found, with no gap until a lap is done', () => {
    expect(shownAt(result, first.startS - 1)).toBeNull();
    expect(shownAt(result, first.startS + 10)).toMatchObject({
      index: 2,
      gapMs: null,
      predictedMs: null,
      lastSectorMs: [null, null, null],
    });
    expect(Math.abs(shownAt(result, first.startS + 10).elapsedMs - 10_000)).toBeLessThan(200);
  });

  it('starts the next lap at the line, without waiting for a fix', () => {
    expect(shownAt(result, second.startS - 0.5).index).toBe(2);
    expect(shownAt(result, second.startS + 0.5).index).toBe(3);
  });

  it('shows the latest time through each sector', () => {
    const { lastSectorMs } = shownAt(result, second.startS + second.sectorMs[0] / 1000 + 4);
    const expectedMs = [second.sectorMs[0], first.sectorMs[1], first.sectorMs[2]];
    expect(worst(expectedMs.map((ms, i) => ms - lastSectorMs[i]!))).toBeLessThan(100);
  });

  it('predicts the lap from the best lap and the gap', () => {
    const { gapMs, predictedMs } = shownAt(result, second.startS + second.timeMs / 1000 - 1);
    expect(Math.abs(predictedMs! - gapMs! - first.timeMs)).toBeLessThan(20);
    expect(Math.abs(predictedMs! - second.timeMs)).toBeLessThan(200);
  });

  it.each(['kart', 'figureEight'] as const)('keeps the gap true and steady round a %s', (kind) => {
    const { gapErrorsS, gaplessFrames } = drive({ course: courseOf(kind) });
    expect(gaplessFrames).toBeLessThanOrEqual(1);
    expect(meanSize(gapErrorsS)).toBeLessThan(0.08);
    expect(worst(gapErrorsS)).toBeLessThan(0.35);
  });

  it('keeps the gap through wild fixes', () => {
    expect(worst(drive({}, [wildFixes({ every: 13 }, 20)]).gapErrorsS)).toBeLessThan(0.35);
  });

  it('shows the time lost to a stop', () => {
    const stopped = drive({ incidents: [{ kind: 'stop', atLap: 2.5, steps: [wait(10)] }] });
    const [best, slow] = stopped.laps;
    const { gapMs } = shownAt(stopped, slow.startS + slow.timeMs / 1000 - 1);
    expect(Math.abs(gapMs! - (slow.timeMs - best.timeMs))).toBeLessThan(200);
  });

  it('is within hundredths of a precise receiver’s truth', () => {
    const { lapErrorsS, gapErrorsS } = drive({ phone: 'perfect' });
    expect(worst(lapErrorsS)).toBeLessThan(0.012);
    expect(meanSize(gapErrorsS)).toBeLessThan(0.02);
  });
});
