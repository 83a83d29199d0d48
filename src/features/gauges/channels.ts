import { range } from 'd3-array';

import type { LiveFrame } from '@/engine/frames';
import { clamp } from '@/engine/math/scalar';
import type { GScale } from '@/features/gmeter/gScale';
import {
  formatLean,
  formatSigned,
  NO_VALUE,
  SPEED_UNIT_NAMES,
  speedIn,
  type SpeedUnit,
} from '@/helpers/formatUnits';
import type { VehicleType } from '@/lib/model';
import type { Tone } from '@/theme/cockpitSchemes';

import type { DriveSetup } from './GaugeContext';

/** A number in words, ready to show. */
export interface Figure {
  label: string;
  value: string;
  unit: string;
  tone: Tone;
  /** The longest value and unit to leave room for, so that changing digits keep their size. */
  widest: string;
  /** The unit alone says what it is, so it can take the label's place under large digits. */
  namedByUnit?: boolean;
}

export type FigureSource = (frame: LiveFrame, setup: DriveSetup) => Figure;

export type ChannelName = 'speed' | 'longG' | 'latG' | 'totalG' | 'lean';

/** A quantity that a bar, dial, tape or trace can show. */
export interface Channel {
  min: number;
  max: number;
  /** The values that a scale numbers. */
  ticks: number[];
  read(frame: LiveFrame): number | null;
  /** The values to mark on the scale, lowest first. */
  peaks(frame: LiveFrame): number[];
  figure(frame: LiveFrame): Figure;
}

const SPEED_SCALES: Record<VehicleType, Record<SpeedUnit, { max: number; step: number }>> = {
  car: { mph: { max: 160, step: 20 }, kmh: { max: 280, step: 40 } },
  motorcycle: { mph: { max: 180, step: 20 }, kmh: { max: 320, step: 40 } },
  kart: { mph: { max: 80, step: 10 }, kmh: { max: 140, step: 20 } },
};
const MAX_LEAN_DEG = 60;
const LEAN_STEP_DEG = 20;
const UPRIGHT_DEG = 3;

/** The word that stands in for every G and lean value, or null when they can be trusted. */
export function motionNotice({ calibration }: LiveFrame): string | null {
  if (calibration === 'unavailable') return 'Unavailable';
  if (calibration === 'uncalibrated') return 'Uncalibrated';
  return calibration === 'calibrating' ? 'Calibrating' : null;
}

const signedG = (g: number): string => formatSigned(g, 2);

/** Where a value lies on the channel's scale, from 0 to 1. */
export const shareOf = ({ min, max }: Channel, value: number): number =>
  clamp((value - min) / (max - min), 0, 1);

function speedChannel({ units, vehicleType }: DriveSetup): Channel {
  const { max, step } = SPEED_SCALES[vehicleType ?? 'car'][units.speed];
  const read = ({ speedMps }: LiveFrame): number | null =>
    speedMps === null ? null : speedIn(speedMps, units.speed);
  return {
    min: 0,
    max,
    ticks: range(0, max + 1, step),
    read,
    peaks: () => [],
    figure: (frame) => ({
      label: 'Speed',
      value: read(frame)?.toFixed(0) ?? NO_VALUE,
      unit: SPEED_UNIT_NAMES[units.speed],
      namedByUnit: true,
      tone: frame.speedMps === null ? 'secondary' : 'text',
      widest: '888 km/h',
    }),
  };
}

interface MotionChannel extends Pick<Channel, 'min' | 'max' | 'read' | 'peaks'> {
  step: number;
  unit: string;
  widest: string;
  label(value: number): string;
  format(value: number): string;
}

function motionChannel({ step, unit, widest, label, format, ...scale }: MotionChannel): Channel {
  const read = (frame: LiveFrame): number | null =>
    motionNotice(frame) === null ? scale.read(frame) : null;
  return {
    ...scale,
    ticks: range(scale.min, scale.max + step / 2, step),
    read,
    figure(frame) {
      const value = read(frame);
      return value === null
        ? {
            label: label(0),
            value: motionNotice(frame) ?? NO_VALUE,
            unit: '',
            tone: 'secondary',
            widest,
          }
        : { label: label(value), value: format(value), unit, tone: 'text', widest };
    },
  };
}

const leanLabel = (leanDeg: number): string =>
  Math.abs(leanDeg) < UPRIGHT_DEG ? 'Lean' : leanDeg < 0 ? 'Lean left' : 'Lean right';

export function createChannel(name: ChannelName, setup: DriveSetup, gScale: GScale): Channel {
  const { maxG, ringStepG } = gScale;
  const inG = { min: -maxG, max: maxG, step: ringStepG, unit: 'g', widest: '8.88 g' };
  switch (name) {
    case 'speed':
      return speedChannel(setup);
    case 'longG':
      return motionChannel({
        ...inG,
        widest: '−8.88 g',
        read: ({ longG }) => longG,
        peaks: ({ peaks }) => [-peaks.brakeG, peaks.launchG],
        label: () => 'Long',
        format: signedG,
      });
    case 'latG':
      return motionChannel({
        ...inG,
        read: ({ latG }) => latG,
        peaks: ({ peaks }) => [-peaks.leftG, peaks.rightG],
        label: () => 'Lateral',
        format: (g) => signedG(Math.abs(g)),
      });
    case 'totalG':
      return motionChannel({
        ...inG,
        min: 0,
        read: ({ longG, latG }) =>
          longG === null || latG === null ? null : Math.hypot(longG, latG),
        peaks: () => [],
        label: () => 'Total',
        format: signedG,
      });
    case 'lean':
      return motionChannel({
        min: -MAX_LEAN_DEG,
        max: MAX_LEAN_DEG,
        step: LEAN_STEP_DEG,
        unit: '',
        widest: '888°',
        read: ({ leanDeg }) => leanDeg,
        peaks: ({ peaks }) => [-peaks.leanLeftDeg, peaks.leanRightDeg],
        label: leanLabel,
        format: formatLean,
      });
  }
}
