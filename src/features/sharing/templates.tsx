import { useMemo, type ComponentType, type ReactElement } from 'react';

import { Divider, QueryView } from '@/components/ui';
import { colouredRoute } from '@/features/analysis/map/colouredRoute';
import { PlainMap } from '@/features/analysis/map/PlainMap';
import { SpeedLegend } from '@/features/analysis/map/SpeedLegend';
import { steadyPositions } from '@/features/analysis/steadyPositions';
import { FigureGrid } from '@/features/slip/FigureGrid';
import { HeadlineFigure } from '@/features/slip/HeadlineFigure';
import type { ResultLine } from '@/features/slip/ResultLine';
import { ResultRow } from '@/features/slip/ResultRow';
import { useDriveTrace } from '@/hooks/useDrives';
import { useSetting } from '@/hooks/useSettings';
import type { Drive, DriveTrace, RoutePoint } from '@/lib/model';
import { MAP } from '@/theme/results';

import { CardFrame } from './CardFrame';

interface TemplateProps {
  drive: Drive;
  headline: ResultLine;
  /** The headline is among them. */
  lines: ResultLine[];
}

const besideHeadline = ({ headline, lines }: TemplateProps): ResultLine[] =>
  lines.filter(({ label }) => label !== headline.label);

function SlipTemplate({ drive, lines }: TemplateProps): ReactElement {
  return (
    <CardFrame drive={drive}>
      <Divider />
      {lines.map((line) => (
        <ResultRow key={line.label} line={line} />
      ))}
      <Divider />
    </CardFrame>
  );
}

function PosterTemplate(props: TemplateProps): ReactElement {
  return (
    <CardFrame drive={props.drive} onPanel>
      <HeadlineFigure line={props.headline} />
      <FigureGrid lines={besideHeadline(props)} columns={2} onPanel />
    </CardFrame>
  );
}

function RoutePicture({ drive, trace }: { drive: Drive; trace: DriveTrace }): ReactElement {
  const { speed } = useSetting('units');
  const route = useMemo(
    () =>
      colouredRoute<RoutePoint>(
        trace.samples.length > 0 ? steadyPositions(drive, trace.samples) : trace.route,
      ),
    [drive, trace],
  );
  return (
    <>
      <PlainMap route={route} height={MAP.height} />
      <SpeedLegend route={route} unit={speed} onPanel />
    </>
  );
}

function RouteTemplate(props: TemplateProps): ReactElement {
  const trace = useDriveTrace(props.drive.id);
  const figures = [props.headline, ...besideHeadline(props).slice(-1)];
  return (
    <CardFrame drive={props.drive} onPanel>
      <QueryView query={trace}>
        {(loaded) => loaded.route.length > 0 && <RoutePicture drive={props.drive} trace={loaded} />}
      </QueryView>
      <FigureGrid lines={figures} columns={2} onPanel />
    </CardFrame>
  );
}

/** The plan decides by position which are free. */
export const TEMPLATES: { name: string; Template: ComponentType<TemplateProps> }[] = [
  { name: 'Slip', Template: SlipTemplate },
  { name: 'Poster', Template: PosterTemplate },
  { name: 'Route', Template: RouteTemplate },
];
