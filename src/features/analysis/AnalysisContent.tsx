import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useVehicle } from '@/features/garage/useVehicle';
import { GripPlot } from '@/features/gmeter/GripPlot';
import { LapsCard } from '@/features/laps/LapsCard';
import { ExportVideo } from '@/features/sharing/ExportVideo';
import { Caveats } from '@/features/slip/Caveats';
import { leanLines, overviewLines } from '@/features/slip/driveFigures';
import { EstimateNote } from '@/features/slip/EstimateNote';
import { FigureGrid } from '@/features/slip/FigureGrid';
import { formatLapTime } from '@/helpers/formatTime';
import { useSetting } from '@/hooks/useSettings';
import type { DriveDetail, DriveTrace } from '@/lib/model';
import { spacing } from '@/theme';

import { Explorer } from './Explorer';
import { RouteOnly } from './RouteOnly';
import { steadyPositions } from './steadyPositions';
import { stretchesOf } from './stretch';

interface Props {
  drive: DriveDetail;
  trace: DriveTrace;
  lapIndex?: number;
  onSelectLap: (lapIndex?: number) => void;
}

export function AnalysisContent({ drive, trace, lapIndex, onSelectLap }: Props): ReactElement {
  const units = useSetting('units');
  const vehicle = useVehicle(drive.vehicleId);
  const lap = drive.laps.find(({ index }) => index === lapIndex);
  const samples = useMemo(() => steadyPositions(drive, trace.samples), [drive, trace]);
  const stretches = useMemo(() => stretchesOf(drive, samples, lap), [drive, samples, lap]);

  return (
    <>
      {lap && (
        <View style={styles.lapBar}>
          <Text variant="heading" role="heading" style={styles.lapTitle}>
            Lap {lap.index} · {formatLapTime(lap.timeMs)}
          </Text>
          <Button variant="tonal" label="Show all" onPress={() => onSelectLap(undefined)} />
        </View>
      )}
      {stretches.length > 0 ? (
        <Explorer stretches={stretches} />
      ) : (
        <RouteOnly points={trace.route} />
      )}
      <EstimateNote />
      <Caveats drive={drive} />
      <LapsCard drive={drive} selectedIndex={lapIndex} onSelect={onSelectLap} />
      <Card title="Overview">
        <FigureGrid lines={[...overviewLines(drive, units), ...leanLines(drive)]} columns={2} />
      </Card>
      {drive.peaks && trace.samples.length > 0 && (
        <Card title="G-G plot">
          <GripPlot
            samples={trace.samples}
            peaks={drive.peaks}
            vehicleType={vehicle?.type ?? null}
          />
        </Card>
      )}
      {trace.route.length > 0 && <ExportVideo drive={drive} stretch={stretches.at(0)} />}
    </>
  );
}

const styles = StyleSheet.create({
  lapBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lapTitle: { flex: 1 },
});
