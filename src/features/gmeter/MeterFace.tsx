import { range } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Layer } from '@/features/gauges/Layer';
import { ScaleLabel } from '@/features/gauges/ScaleLabel';
import { polar, spokesPath, type Size } from '@/helpers/geometry';
import type { CockpitScheme } from '@/theme/cockpitSchemes';
import { GAUGE } from '@/theme/cockpitSizes';

import type { GScale } from './gScale';
import type { MeterGeometry } from './meterGeometry';

export type MeterLook = 'rings' | 'radar';

interface Props {
  size: Size;
  meter: MeterGeometry;
  scale: GScale;
  scheme: CockpitScheme;
  look: MeterLook;
  children: ReactNode;
}

const AXES_DEG = [0, 90, 180, 270];
/** Launching through a right turn uses the least grip, so the labels there hide the least. */
const RING_LABELS_DEG = 45;

/** The labelled rings and axes. The labels lie over whatever is plotted on them. */
export function MeterFace({ size, meter, scale, scheme, look, children }: Props): ReactElement {
  const { centre, radius, pxPerG, labelSize } = meter;
  const { maxG, ringStepG } = scale;
  const ringsG = range(Math.round(maxG / ringStepG), 0, -1).map((ring) => ring * ringStepG);
  const hasRoomForAll = ringStepG * pxPerG >= labelSize * 2;
  return (
    <>
      <Layer size={size}>
        {ringsG.map((g, ring) => (
          <Circle
            key={g}
            cx={centre.x}
            cy={centre.y}
            r={g * pxPerG}
            fill="none"
            stroke={scheme.scale}
            strokeWidth={ring === 0 ? GAUGE.stroke : GAUGE.hairline}
          />
        ))}
        <Path
          d={spokesPath(centre, 0, radius, look === 'radar' ? range(0, 360, 30) : AXES_DEG)}
          stroke={scheme.scale}
          strokeWidth={GAUGE.hairline}
        />
      </Layer>
      {children}
      {ringsG.slice(0, hasRoomForAll ? undefined : 1).map((g, ring) => (
        <ScaleLabel
          key={g}
          text={ring === 0 ? `${g.toFixed(1)} g` : g.toFixed(1)}
          centre={polar(centre, g * pxPerG, RING_LABELS_DEG)}
          size={GAUGE.caption.min}
          color={scheme.secondary}
          backgroundColor={scheme.panel}
        />
      ))}
    </>
  );
}
