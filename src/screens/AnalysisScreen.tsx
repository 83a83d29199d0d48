import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { QueryView, Screen } from '@/components/ui';
import { AnalysisContent } from '@/features/analysis/AnalysisContent';
import { vehicleLabel } from '@/features/slip/driveWords';
import { MissingDrive } from '@/features/slip/MissingDrive';
import { formatDayAndTime } from '@/helpers/formatTime';
import { useDrive, useDriveTrace } from '@/hooks/useDrives';
import type { StackProps } from '@/navigation/routes';

export function AnalysisScreen({ navigation, route }: StackProps<'Analysis'>): ReactElement {
  const driveQuery = useDrive(route.params.driveId);
  const traceQuery = useDriveTrace(route.params.driveId);
  const [lapIndex, setLapIndex] = useState(route.params.lapIndex);
  const { data } = driveQuery;
  const scroller = useRef<ScrollView>(null);
  const showLap = useCallback((index?: number) => {
    setLapIndex(index);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, []);

  // On iOS a drag across the curve would otherwise be a swipe back.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <Screen
      title="Analysis"
      subtitle={data ? `${vehicleLabel(data)} · ${formatDayAndTime(data.startedAt)}` : undefined}
      onBack={navigation.goBack}
      scrollRef={scroller}
      testID="analysis"
    >
      <QueryView query={driveQuery} empty={<MissingDrive />}>
        {(drive) => (
          <QueryView query={traceQuery}>
            {(trace) => (
              <AnalysisContent
                drive={drive}
                trace={trace}
                lapIndex={lapIndex}
                onSelectLap={showLap}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
