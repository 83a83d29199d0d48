import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import type { Peaks } from '@/engine/frames';
import { GaugeText } from '@/features/gauges/GaugeText';
import { Layer } from '@/features/gauges/Layer';
import { lineHeightOf, textWidthEm } from '@/features/gauges/textFit';
import { formatG, NO_VALUE } from '@/helpers/formatUnits';
import { boxAround, polar, type Size } from '@/helpers/geometry';
import type { CockpitScheme } from '@/theme/cockpitSchemes';
import { GAUGE } from '@/theme/cockpitSizes';

import { gripPath, type MeterGeometry } from './meterGeometry';

interface Props {
  size: Size;
  meter: MeterGeometry;
  peaks: Peaks;
  scheme: CockpitScheme;
}

const RIM = [
  { peak: 'launchG', word: 'Launch', angleDeg: 0 },
  { peak: 'rightG', word: 'Right', angleDeg: 90 },
  { peak: 'brakeG', word: 'Brake', angleDeg: 180 },
  { peak: 'leftG', word: 'Left', angleDeg: 270 },
] as const;

/** The outline of the grip used, and the four peaks on the rim. */
export function MeterPeaks({ size, meter, peaks, scheme }: Props): ReactElement {
  const { centre, radius, labelSize, hasWords } = meter;
  return (
    <>
      <Layer size={size}>
        <Path
          d={gripPath(meter, peaks.gripG)}
          fill={scheme.accent}
          fillOpacity={GAUGE.opacity.area}
          stroke={scheme.accent}
          strokeOpacity={GAUGE.opacity.outline}
          strokeWidth={GAUGE.hairline}
        />
      </Layer>
      {RIM.map(({ peak, word, angleDeg }) => {
        const value = peaks[peak] > 0 ? peaks[peak].toFixed(2) : NO_VALUE;
        const isStacked = hasWords && angleDeg % 180 !== 0;
        const widestLine = hasWords && !isStacked ? `  ${word} 8.88  ` : ' 8.88 ';
        const box = boxAround(
          polar(centre, radius, angleDeg),
          textWidthEm(widestLine) * labelSize,
          lineHeightOf(labelSize) * (isStacked ? 2.4 : 1.2),
        );
        return (
          <View
            key={peak}
            accessible
            role="group"
            aria-label={`${word} peak: ${formatG(peaks[peak])}`}
            style={[styles.peak, !isStacked && styles.row, box, { backgroundColor: scheme.panel }]}
          >
            {hasWords && (
              <GaugeText size={labelSize} color={scheme.secondary}>
                {isStacked ? word : `${word}\u00A0`}
              </GaugeText>
            )}
            <GaugeText size={labelSize} color={scheme.text}>
              {value}
            </GaugeText>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  peak: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: GAUGE.radius,
  },
  row: { flexDirection: 'row' },
});
