import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Course } from '@/engine/laps/types';
import { fitRoute } from '@/features/analysis/map/fitRoute';
import { linePath } from '@/helpers/geometry';
import { colors } from '@/theme';
import { TRACK_OUTLINE } from '@/theme/results';

const { side, lineWidth } = TRACK_OUTLINE;
const inner = side - 2 * lineWidth;
const BOX = { x: lineWidth, y: lineWidth, width: inner, height: inner };

export function TrackOutline({ course }: { course: Course }): ReactElement {
  const positions = course.outline.map(([lat, lon]) => ({ lat, lon }));
  const points = positions.map(fitRoute(positions, BOX));
  return (
    <Svg width={side} height={side} aria-hidden>
      <Path
        d={`${linePath(points)}Z`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={lineWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
