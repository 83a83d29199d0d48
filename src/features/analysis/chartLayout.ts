import { extent, ticks } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { distanceIn, type DistanceUnit } from '@/helpers/formatUnits';
import type { Point } from '@/helpers/geometry';
import type { DriveSample } from '@/lib/model';
import { CHART } from '@/theme/results';

import { stretchEnd, type Stretch } from './stretch';
import { thinCurve } from './thinCurve';

/** What a chart plots, in the unit that it shows. */
export interface Quantity {
  of: (sample: DriveSample) => number;
  formatTick: (value: number) => string;
  /** The axis reaches at least this far, so that noise doesn't fill the chart. */
  minimumRange: [low: number, high: number];
}

interface Tick {
  at: number;
  label: string;
}

export interface ChartLayout {
  width: number;
  height: number;
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  /** One for each stretch, thinned to the chart's width. */
  curves: Point[][];
  xTicks: Tick[];
  yTicks: Tick[];
}

/** Up to here a time axis counts seconds, and beyond it minutes. */
const SECONDS_AXIS_S = 420;

function xTicksOf(stretch: Stretch, count: number, unit: DistanceUnit): Tick[] {
  const end = stretchEnd(stretch);
  const ticksIn = (size: number, name: string): Tick[] =>
    ticks(0, end / size, count).map((value) => ({
      at: value * size,
      label: value === 0 ? `0 ${name}` : String(value),
    }));
  if (stretch.axis === 'distance') return ticksIn(1 / distanceIn(1, unit), unit);
  return end <= SECONDS_AXIS_S ? ticksIn(1, 's') : ticksIn(60, 'min');
}

/** A stretch's values at the points worth drawing across `columns` pixels. */
export function thinnedValues(stretch: Stretch, of: Quantity['of'], columns: number): Point[] {
  const values = stretch.samples.map(of);
  return thinCurve(values, columns).map((i) => ({ x: stretch.positions[i], y: values[i] }));
}

/** The first stretch sets the horizontal axis. */
export function chartLayout(
  stretches: Stretch[],
  quantity: Quantity,
  size: { width: number; height: number },
  distanceUnit: DistanceUnit,
): ChartLayout {
  const { left, right, top, bottom } = CHART.margin;
  const plotWidth = size.width - left - right;
  const plotHeight = size.height - top - bottom;
  const series = stretches.map((stretch) => thinnedValues(stretch, quantity.of, plotWidth));
  const [low = 0, high = 0] = extent([
    ...quantity.minimumRange,
    ...series.flat().map((point) => point.y),
  ]);
  const yCount = plotHeight / CHART.yTickSpacing;
  const x = scaleLinear([0, stretchEnd(stretches[0])], [left, left + plotWidth]);
  const y = scaleLinear([low, high], [top + plotHeight, top]).nice(2 * yCount);
  return {
    ...size,
    x,
    y,
    curves: series.map((points) => points.map((point) => ({ x: x(point.x), y: y(point.y) }))),
    xTicks: xTicksOf(stretches[0], plotWidth / CHART.xTickSpacing, distanceUnit),
    yTicks: y.ticks(yCount).map((value) => ({ at: value, label: quantity.formatTick(value) })),
  };
}
