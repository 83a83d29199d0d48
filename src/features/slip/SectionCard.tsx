import { Fragment, type ReactElement } from 'react';

import { Card, Divider } from '@/components/ui';

import type { ResultSection } from './ResultLine';
import { ResultRow } from './ResultRow';

export function SectionCard({ title, lines }: ResultSection): ReactElement {
  return (
    <Card title={title}>
      {lines.map((line, index) => (
        <Fragment key={line.label}>
          {index > 0 && <Divider />}
          <ResultRow line={line} />
        </Fragment>
      ))}
    </Card>
  );
}
