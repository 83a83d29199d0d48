import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import type { LiveFrame } from '@/engine/frames';
import { motionNotice, type ChannelName, type Figure } from '@/features/gauges/channels';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { GaugeText } from '@/features/gauges/GaugeText';
import { Layer } from '@/features/gauges/Layer';
import { Readout } from '@/features/gauges/Readout';
import { lineHeightOf, textWidthEm } from '@/features/gauges/textFit';
import { useChannel, useGScale } from '@/features/gauges/useChannel';
import { useLive } from '@/features/gauges/useLive';
import { NO_VALUE } from '@/helpers/formatUnits';
import { arcPath, boxAround, type Box, type Size } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import { MeterDot } from './MeterDot';
import { MeterFace, type MeterLook } from './MeterFace';
import { meterGeometry, type MeterGeometry } from './meterGeometry';
import { MeterPeaks } from './MeterPeaks';

interface Props {
  box: Box;
  look: MeterLook;
  /** False in a design that shows the G numbers elsewhere. */
  withNumbers: boolean;
}

interface PartProps {
  size: Size;
  meter: MeterGeometry;
}

/** The live 360° G-meter. */
export function GMeter({ box, look, withNumbers }: Props): ReactElement {
  const { scheme, fontScale } = useGaugeSetup();
  const scale = useGScale();
  const notice = useLive(motionNotice);
  const meter = useMemo(
    () => meterGeometry(box, scale.maxG, fontScale, withNumbers),
    [box, scale, fontScale, withNumbers],
  );
  const { corners } = meter;
  return (
    <View role="group" aria-label="G-meter" testID="g-meter" style={[styles.placed, box]}>
      <CalibrationRing size={box} meter={meter} />
      <MeterFace size={box} meter={meter} scale={scale} scheme={scheme} look={look}>
        {(notice === null || meter.hasWords) && <LivePeaks size={box} meter={meter} />}
      </MeterFace>
      {notice === null ? (
        <MeterDot size={box} meter={meter} />
      ) : (
        <MeterNotice meter={meter} notice={notice} />
      )}
      {corners &&
        (['totalG', 'longG', 'latG'] as const).map((source) => (
          <CornerNumber key={source} box={corners[source]} source={source} />
        ))}
    </View>
  );
}

function LivePeaks(props: PartProps): ReactElement {
  const { scheme } = useGaugeSetup();
  return <MeterPeaks {...props} peaks={useLive(({ peaks }) => peaks)} scheme={scheme} />;
}

/** The rings give the unit and the middle says why there is no value, so a corner needs neither. */
function CornerNumber({ box, source }: { box: Box; source: ChannelName }): ReactElement {
  const channel = useChannel(source);
  const read = useCallback(
    (frame: LiveFrame): Figure => {
      const figure = channel.figure(frame);
      const value = channel.read(frame) === null ? NO_VALUE : figure.value;
      return { ...figure, value, unit: '', widest: '−8.88' };
    },
    [channel],
  );
  return <Readout box={box} read={read} look="plain" name={source} />;
}

/** The rim fills as calibration goes on. */
function CalibrationRing({ size, meter }: PartProps): ReactElement | null {
  const { scheme } = useGaugeSetup();
  const progress = useLive((frame) =>
    frame.calibration === 'calibrating' ? frame.calibrationProgress : null,
  );
  if (progress === null) return null;
  return (
    <Layer size={size}>
      <Path
        d={arcPath(meter.centre, meter.radius, 0, Math.min(progress, 0.999) * 360)}
        fill="none"
        stroke={scheme.accent}
        strokeWidth={meter.dotSize / 2}
      />
    </Layer>
  );
}

/** Why there is no dot. */
function MeterNotice({ meter, notice }: { meter: MeterGeometry; notice: string }): ReactElement {
  const { scheme } = useGaugeSetup();
  const { centre, radius, labelSize } = meter;
  const textSize = Math.max(labelSize, Math.round(radius / 8));
  const box = boxAround(centre, textWidthEm(` ${notice} `) * textSize, lineHeightOf(textSize));
  return (
    <GaugeText
      size={textSize}
      color={scheme.text}
      style={[styles.placed, styles.notice, box, { backgroundColor: scheme.panel }]}
    >
      {notice}
    </GaugeText>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  notice: { textAlign: 'center', borderRadius: GAUGE.radius, overflow: 'hidden' },
});
