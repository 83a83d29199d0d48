import { groups } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useWidth } from '@/components/ui';
import { linePath } from '@/helpers/geometry';
import { MAP, SPEED_COLOURS } from '@/theme/results';

import { routeRuns } from './colouredRoute';
import { fitRoute } from './fitRoute';
import type { SizedMapProps } from './MapProps';
import { MarkerDot } from './MarkerDot';

/** The route on whatever lies behind it. It needs no tiles. */
export function PlainMap({ route, marker, height }: SizedMapProps): ReactElement {
  const [width, onLayout] = useWidth();
  const drawing = useMemo(() => {
    if (width === 0) return null;
    const { padding } = MAP;
    const box = {
      x: padding,
      y: padding,
      width: width - 2 * padding,
      height: height - 2 * padding,
    };
    const project = fitRoute(route.points, box);
    const picture = (
      <Svg width={width} height={height}>
        {groups(routeRuns(route), (run) => run.band).map(([band, runs]) => (
          <Path
            key={band}
            d={runs.map((run) => linePath(run.points.map(project))).join('')}
            fill="none"
            stroke={SPEED_COLOURS[band]}
            strokeWidth={MAP.routeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    );
    return { project, picture };
  }, [route, width, height]);

  return (
    <View
      accessible
      role="img"
      aria-label="The route, coloured by speed"
      style={{ height }}
      onLayout={onLayout}
      testID="plain-map"
    >
      {drawing?.picture}
      {drawing && marker && <MarkerDot at={drawing.project(marker)} testID="map-marker" />}
    </View>
  );
}
