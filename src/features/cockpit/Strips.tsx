import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FigureSource } from '@/features/gauges/channels';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { gapToBest, LAST_SECTORS, predictedLap } from '@/features/gauges/modeFigures';
import { Readout } from '@/features/gauges/Readout';
import type { ReadoutLook } from '@/features/gauges/readoutFit';
import type { Size } from '@/helpers/geometry';
import { useEngineGauges } from '@/hooks/useEngineGauges';
import { GAUGE } from '@/theme/cockpitSizes';

interface StripProps extends Size {
  name: string;
  sources: readonly FigureSource[];
  look: ReadoutLook;
}

function Strip({ name, sources, look, width, height }: StripProps): ReactElement {
  const gap = look === 'plain' ? 0 : GAUGE.gap;
  const pitch = (width + gap) / sources.length;
  return (
    <View style={{ width, height }} testID={`${name}-strip`}>
      {sources.map((source, index) => (
        <Readout
          key={index}
          box={{ left: index * pitch, top: 0, width: pitch - gap, height }}
          read={source}
          look={look}
          name={`${name}-${index + 1}`}
        />
      ))}
    </View>
  );
}

/** The last sector times. In Bike the tiles hold lean, so the gap and prediction join them here. */
export function LapStrip(size: Size): ReactElement {
  return useGaugeSetup().mode === 'lap' ? (
    <Strip name="sector" sources={LAST_SECTORS} look="chip" {...size} />
  ) : (
    <Strip name="lap" sources={[gapToBest, predictedLap, ...LAST_SECTORS]} look="plain" {...size} />
  );
}

/** The adapter's values, greyed while it is lost. */
export function EngineStrip(size: Size): ReactElement | null {
  const engine = useEngineGauges();
  if (engine === null) return null;
  const { stale, demo, gauges } = engine;
  const tone = stale ? 'secondary' : 'text';
  const status = stale ? 'Lost' : demo ? 'Demo' : null;
  const sources: FigureSource[] = gauges.map(({ label, text }) => {
    const [value, unit = ''] = text.split(' ');
    return () => ({ label, value, unit, tone, widest: '88.8 psi' });
  });
  if (status !== null) {
    sources.unshift(() => ({
      label: 'OBD',
      value: status,
      unit: '',
      tone: 'warning',
      widest: '88.8 psi',
    }));
  }
  return <Strip name="engine" sources={sources} look="plain" {...size} />;
}
