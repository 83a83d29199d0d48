import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui';
import { LapsCard } from '@/features/laps/LapsCard';
import { ExportRecordingRow } from '@/features/sharing/ExportRecordingRow';
import type { DriveDetail } from '@/lib/model';

import { Caveats } from './Caveats';
import { FigureGrid } from './FigureGrid';
import { HeadlinePanel } from './HeadlinePanel';
import { SectionCard } from './SectionCard';
import { useSlip } from './useSlip';

export function SlipContent({ drive }: { drive: DriveDetail }): ReactElement {
  const navigation = useNavigation();
  const { headline, sections, splits, overview } = useSlip(drive);
  return (
    <>
      <HeadlinePanel drive={drive} line={headline} />
      <Caveats drive={drive} />
      <LapsCard
        drive={drive}
        onSelect={(lapIndex) => navigation.navigate('Analysis', { driveId: drive.id, lapIndex })}
      />
      {sections.map((section) => (
        <SectionCard key={section.title} {...section} />
      ))}
      {splits.length > 0 && (
        <Card title="Splits">
          <FigureGrid lines={splits} columns={3} />
        </Card>
      )}
      <Card title="Overview">
        <FigureGrid lines={overview} columns={2} />
      </Card>
      <ExportRecordingRow drive={drive} />
    </>
  );
}
