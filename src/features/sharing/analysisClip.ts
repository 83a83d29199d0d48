import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { thinnedValues } from '@/features/analysis/chartLayout';
import { colouredRoute, routeRuns } from '@/features/analysis/map/colouredRoute';
import { fitRoute } from '@/features/analysis/map/fitRoute';
import { stretchEnd, type Stretch } from '@/features/analysis/stretch';
import { exportTitle } from '@/features/slip/driveWords';
import { formatSpan } from '@/helpers/formatTime';
import { formatG, formatLean, formatSpeed, NO_VALUE, type SpeedUnit } from '@/helpers/formatUnits';
import type { Drive, DriveSample } from '@/lib/model';
import type { Clip, ClipPoint, ClipShape } from '@/services/video/VideoExporter';
import { colors, statusColors } from '@/theme';
import { CLIP, SPEED_COLOURS } from '@/theme/results';

const FRAME_MS = 80;
/** A longer stretch is sped up to fit. */
const MAX_FRAMES = 100;
const LAST_FRAME_MS = 1500;
const NOTE = 'estimates, not calibrated measurements';

const { side, margin, values } = CLIP;
const ROUTE_BOX = {
  x: margin,
  y: CLIP.route.top,
  width: side - 2 * margin,
  height: CLIP.route.height,
};

const caption = (
  text: string,
  at: ClipPoint,
  colour: string = colors.panelTextSecondary,
): ClipShape => ({ kind: 'text', text, at, size: CLIP.captionSize, colour });

function forceText({ longG, latG, leanDeg }: DriveSample, showsLean: boolean): string {
  if (showsLean) return leanDeg === null ? NO_VALUE : formatLean(leanDeg);
  return longG === null || latG === null ? NO_VALUE : formatG(Math.hypot(longG, latG));
}

function captions(drive: Drive, showsLean: boolean): ClipShape[] {
  const labels = ['speed', 'time', showsLean ? 'lean' : 'force'];
  const flags = [drive.origin === 'demo' && 'demo', drive.invalidReason && 'inaccurate'];
  return [
    ...labels.map((label, i) => caption(label, { x: values.columnsX[i], y: values.labelY })),
    caption(NOTE, { x: margin, y: CLIP.noteY }),
    caption(
      flags.filter(Boolean).join(', '),
      { x: margin, y: CLIP.flagsY },
      statusColors.caution.onPanel,
    ),
  ];
}

/** The route and the speed curve, with a marker and the values moving along them. */
export function analysisClip(drive: Drive, stretch: Stretch, unit: SpeedUnit): Clip {
  const { samples, positions, startMs } = stretch;
  const route = colouredRoute(samples);
  const project = fitRoute(route.points, ROUTE_BOX);
  const curveBottom = CLIP.curve.top + CLIP.curve.height;
  const x = scaleLinear([0, stretchEnd(stretch)], [margin, side - margin]);
  const y = scaleLinear([0, route.fastestMps], [curveBottom, CLIP.curve.top]);
  const curve = thinnedValues(stretch, (sample) => sample.speedMps, ROUTE_BOX.width / 2);
  const showsLean = drive.mode === 'bike';

  const shapesAt = (index: number): ClipShape[] => {
    const sample = samples[index];
    const onCurve = { x: x(positions[index]), y: y(sample.speedMps) };
    const texts = [
      formatSpeed(sample.speedMps, unit),
      formatSpan(sample.tMs - startMs),
      forceText(sample, showsLean),
    ];
    return [
      { kind: 'dot', at: project(sample), radius: CLIP.markerRadius, colour: colors.panelText },
      { kind: 'dot', at: onCurve, radius: CLIP.curve.dotRadius, colour: colors.panelText },
      ...texts.map((text, i): ClipShape => ({
        kind: 'text',
        text,
        at: { x: values.columnsX[i], y: values.y },
        size: values.size,
        colour: colors.panelText,
      })),
    ];
  };

  const durationMs = samples[samples.length - 1].tMs - samples[0].tMs;
  const lastFrame = Math.min(Math.max(Math.round(durationMs / FRAME_MS), 1), MAX_FRAMES);
  return {
    title: exportTitle(drive),
    width: side,
    height: side,
    background: colors.panel,
    backdrop: [
      ...routeRuns(route).map(({ band, points }): ClipShape => ({
        kind: 'line',
        points: points.map(project),
        width: CLIP.route.width,
        colour: SPEED_COLOURS[band],
      })),
      {
        kind: 'line',
        points: x.range().map((end) => ({ x: end, y: curveBottom })),
        width: CLIP.curve.width,
        colour: colors.panelLine,
      },
      {
        kind: 'line',
        points: curve.map((point) => ({ x: x(point.x), y: y(point.y) })),
        width: CLIP.curve.width,
        colour: colors.accent,
      },
      ...captions(drive, showsLean),
    ],
    frames: range(lastFrame + 1).map((frame) => ({
      shapes: shapesAt(Math.round((frame / lastFrame) * (samples.length - 1))),
      durationMs: frame === lastFrame ? LAST_FRAME_MS : FRAME_MS,
    })),
  };
}
