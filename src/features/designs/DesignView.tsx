import { memo, useMemo, type ReactElement } from 'react';

import { Bar } from '@/features/gauges/Bar';
import type { ChannelName } from '@/features/gauges/channels';
import { Dial } from '@/features/gauges/Dial';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { MODE_FIGURES } from '@/features/gauges/modeFigures';
import { Readout } from '@/features/gauges/Readout';
import type { ReadoutLook } from '@/features/gauges/readoutFit';
import { Tape } from '@/features/gauges/Tape';
import { Trace } from '@/features/gauges/Trace';
import { useChannel } from '@/features/gauges/useChannel';
import { GMeter } from '@/features/gmeter/GMeter';
import type { Box, Size } from '@/helpers/geometry';

import type { Design } from './cells';
import { layOut, type PlacedInstrument } from './layout';

/** A design's instruments, placed from the top left of the parent. */
export const DesignView = memo(function DesignView({
  design,
  width,
  height,
}: Size & { design: Design }): ReactElement[] {
  const { mode } = useGaugeSetup();
  const placed = useMemo(
    () => layOut(design, { width, height }, mode),
    [design, width, height, mode],
  );
  return placed.map((place, index) => <InstrumentView key={index} {...place} />);
});

function InstrumentView({ instrument, box }: PlacedInstrument): ReactElement {
  const { mode } = useGaugeSetup();
  switch (instrument.kind) {
    case 'number':
      return <ChannelNumber box={box} {...instrument} />;
    case 'slot': {
      const { slot, look } = instrument;
      return <Readout box={box} read={MODE_FIGURES[mode][slot]} look={look} name={slot} />;
    }
    case 'dial':
      return <Dial box={box} {...instrument} />;
    case 'bar':
      return <Bar box={box} {...instrument} />;
    case 'tape':
      return <Tape box={box} {...instrument} />;
    case 'trace':
      return <Trace box={box} {...instrument} />;
    case 'meter':
      return <GMeter box={box} {...instrument} />;
  }
}

function ChannelNumber(props: { box: Box; source: ChannelName; look: ReadoutLook }): ReactElement {
  const { box, source, look } = props;
  return <Readout box={box} read={useChannel(source).figure} look={look} name={source} />;
}
