import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_VALUE } from '@/helpers/formatUnits';
import type { Box } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import type { Figure, FigureSource } from './channels';
import { useGaugeSetup } from './GaugeContext';
import { GaugeText } from './GaugeText';
import { fitReadout, isFilled, type ReadoutLook } from './readoutFit';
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

const unitAsLabel = (figure: Figure): Figure => ({
  ...figure,
  label: figure.unit,
  unit: '',
  widest: figure.widest.split(' ')[0],
});

/** A labelled number, as large as its box allows. It alone re-renders when its text changes. */
export const Readout = memo(function Readout({ box, read, look, name }: Props): ReactElement {
  const setup = useGaugeSetup();
  const { scheme, fontScale } = setup;
  const whole = useLive((frame) => read(frame, setup));
  const figure = look === 'plain' && whole.namedByUnit ? unitAsLabel(whole) : whole;
  const fit = fitReadout(figure, box, look, fontScale);
  return (
    <View
      accessible
      role="group"
      aria-label={spokenFigure(whole)}
      style={[
        styles.readout,
        box,
        styles[look],
        isFilled(look) && { backgroundColor: scheme.tile, paddingHorizontal: fit.padding },
      ]}
    >
      <GaugeText size={fit.labelSize} color={scheme.secondary}>
        {figure.label}
      </GaugeText>
      <View style={[styles.value, { height: fit.valueHeight, marginBottom: -fit.tuck }]}>
        <GaugeText
          lineHeight={fit.valueHeight}
          size={fit.valueSize}
          color={scheme[figure.tone]}
          testID={`cockpit-${name}`}
        >
          {figure.value}
        </GaugeText>
        {figure.unit !== '' && (
          <GaugeText size={fit.unitSize} color={scheme.secondary}>
            {`\u00A0${figure.unit}`}
          </GaugeText>
        )}
      </View>
    </View>
  );
});

const ONE_LINE = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
} as const;

const styles = StyleSheet.create({
  readout: { position: 'absolute', justifyContent: 'center', borderRadius: GAUGE.radius },
  plain: { flexDirection: 'column-reverse', alignItems: 'center' },
  tile: {},
  row: ONE_LINE,
  line: ONE_LINE,
  chip: { ...ONE_LINE, justifyContent: 'center', gap: GAUGE.gap },
  value: { flexDirection: 'row', alignItems: 'baseline' },
});
