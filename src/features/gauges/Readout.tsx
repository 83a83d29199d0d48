import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_VALUE } from '@/helpers/formatUnits';
import { GAUGE } from '@/theme/cockpitSizes';

import type { Figure, FigureSource } from './channels';
import { useGaugeSetup } from './GaugeContext';
import { GaugeText } from './GaugeText';
import type { Box } from './geometry';
import { fitReadout, isFilled, isOneLine, type ReadoutLook } from './readoutFit';
import { useLive } from './useLive';

interface Props {
  box: Box;
  read: FigureSource;
  look: ReadoutLook;
  /** Names the value for tests. */
  name: string;
}

const spokenFigure = ({ label, value, unit }: Figure): string =>
  `${label}: ${value === NO_VALUE ? 'no value' : `${value} ${unit}`.trim()}`;

/** A labelled number, as large as its box allows. It alone re-renders when its text changes. */
export const Readout = memo(function Readout({ box, read, look, name }: Props): ReactElement {
  const setup = useGaugeSetup();
  const { scheme, fontScale } = setup;
  const figure = useLive((frame) => read(frame, setup));
  const { padding, labelSize, valueSize, unitSize } = fitReadout(figure, box, look, fontScale);
  return (
    <View
      accessible
      role="group"
      aria-label={spokenFigure(figure)}
      style={[
        styles.readout,
        box,
        isOneLine(look) ? styles.oneLine : look === 'plain' && styles.plain,
        isFilled(look) && { backgroundColor: scheme.tile, paddingHorizontal: padding },
      ]}
    >
      <GaugeText size={labelSize} color={scheme.secondary}>
        {figure.label}
      </GaugeText>
      <View style={styles.value}>
        <GaugeText
          figures={/\d/.test(figure.value)}
          size={valueSize}
          color={scheme[figure.tone]}
          testID={`cockpit-${name}`}
        >
          {figure.value}
        </GaugeText>
        {figure.unit !== '' && (
          <GaugeText size={unitSize} color={scheme.secondary}>
            {`\u00A0${figure.unit}`}
          </GaugeText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  readout: { position: 'absolute', justifyContent: 'center', borderRadius: GAUGE.radius },
  plain: { flexDirection: 'column-reverse', alignItems: 'center' },
  oneLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'baseline' },
});
