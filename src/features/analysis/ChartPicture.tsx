import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { linePath } from '@/helpers/geometry';
import { colors, sizes, typography } from '@/theme';
import { CHART } from '@/theme/results';

import type { ChartLayout } from './chartLayout';

const { fontFamily, fontSize } = typography.small;
const TICK_TEXT = { fontFamily, fontSize, fill: colors.textSecondary };
const CURVE = { fill: 'none', strokeWidth: CHART.lineWidth, strokeLinejoin: 'round' } as const;

/** Everything in a chart that stands still while the cursor moves. */
export const ChartPicture = memo(function ChartPicture({
  layout,
}: {
  layout: ChartLayout;
}): ReactElement {
  const { width, height, x, y, curves, xTicks, yTicks } = layout;
  const [left, right] = x.range();
  const [curve, reference] = curves;
  const underCurve = [{ x: left, y: y(0) }, ...curve, { x: right, y: y(0) }];
  return (
    <Svg width={width} height={height}>
      {yTicks.map(({ at, label }) => (
        <Fragment key={at}>
          <Line
            x1={left}
            x2={right}
            y1={y(at)}
            y2={y(at)}
            stroke={colors.hairline}
            strokeWidth={sizes.hairline}
          />
          <SvgText
            {...TICK_TEXT}
            x={left - CHART.tickGap}
            y={y(at) + fontSize / 3}
            textAnchor="end"
          >
            {label}
          </SvgText>
        </Fragment>
      ))}
      {xTicks.map(({ at, label }) => (
        <SvgText
          key={at}
          {...TICK_TEXT}
          x={Math.min(x(at), width - CHART.lastTickRoom)}
          y={height - CHART.tickGap / 2}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
      {reference ? (
        <Path {...CURVE} d={linePath(reference)} stroke={colors.outline} testID="reference-curve" />
      ) : (
        <Path d={linePath(underCurve)} fill={colors.accent} fillOpacity={CHART.fillOpacity} />
      )}
      <Path {...CURVE} d={linePath(curve)} stroke={colors.accent} testID="curve" />
    </Svg>
  );
});
