import { useMemo, type ReactElement } from 'react';

import { Card, Notice, Row, RowGroup } from '@/components/ui';
import { useOpenPaywall } from '@/hooks/usePlan';
import { useSetting } from '@/hooks/useSettings';
import type { RoutePoint } from '@/lib/model';

import { colouredRoute } from './map/colouredRoute';
import { MapView } from './map/MapView';
import { SpeedLegend } from './map/SpeedLegend';

/** For a drive without samples. If it still has a route, its curve would give a hidden time away. */
export function RouteOnly({ points }: { points: RoutePoint[] }): ReactElement {
  const { speed } = useSetting('units');
  const openPaywall = useOpenPaywall();
  const route = useMemo(() => colouredRoute(points), [points]);
  if (points.length === 0) return <Notice message="No positions were saved for this drive." />;
  return (
    <>
      <Card>
        <MapView route={route} />
        <SpeedLegend route={route} unit={speed} />
      </Card>
      <RowGroup>
        <Row
          title="Speed curve"
          subtitle="Hidden with this run’s 0–60 time"
          locked
          onPress={() => openPaywall('zeroToSixty')}
        />
      </RowGroup>
    </>
  );
}
