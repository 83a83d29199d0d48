import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path } from 'react-native-svg';

import { useWidth } from '@/components/ui';
import type { Peaks } from '@/engine/frames';
import type { Sample } from '@/engine/results';
import { Layer } from '@/features/gauges/Layer';
import type { VehicleType } from '@/lib/model';
import { DAYLIGHT } from '@/theme/cockpitSchemes';
import { GAUGE } from '@/theme/cockpitSizes';

import { gScaleFor } from './gScale';
import { MeterFace } from './MeterFace';
import { cloudPath, meterGeometry } from './meterGeometry';
import { MeterPeaks } from './MeterPeaks';

interface Props {
  samples: readonly Pick<Sample, 'longG' | 'latG'>[];
  peaks: Peaks;
  vehicleType: VehicleType | null;
}

/** A saved drive's G-G plot, for a white card. It is square and fills its parent's width. */
export function GripPlot(props: Props): ReactElement {
  const [side, onLayout] = useWidth();
  return (
    <View
      role="group"
      aria-label="G-G plot"
      testID="grip-plot"
      style={styles.square}
      onLayout={onLayout}
    >
      {side > 0 && <Plot {...props} side={side} />}
    </View>
  );
}

function Plot({ samples, peaks, vehicleType, side }: Props & { side: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scale = gScaleFor(vehicleType, peaks);
  const size = useMemo(() => ({ width: side, height: side }), [side]);
  const meter = useMemo(
    () => meterGeometry(size, scale.maxG, fontScale, false),
    [size, scale, fontScale],
  );
  const cloud = useMemo(() => cloudPath(meter, samples), [meter, samples]);
  return (
    <MeterFace size={size} meter={meter} scale={scale} scheme={DAYLIGHT} look="rings">
      <Layer size={size}>
        <Path
          d={cloud}
          stroke={DAYLIGHT.accent}
          strokeOpacity={GAUGE.opacity.cloud}
          strokeWidth={GAUGE.meter.cloudDot}
          strokeLinecap="round"
        />
      </Layer>
      <MeterPeaks size={size} meter={meter} peaks={peaks} scheme={DAYLIGHT} />
    </MeterFace>
  );
}

const styles = StyleSheet.create({
  square: { width: '100%', maxWidth: GAUGE.meter.plotMaxSide, aspectRatio: 1, alignSelf: 'center' },
});
