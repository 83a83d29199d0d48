import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui';

export function MissingDrive(): ReactElement {
  return <EmptyView icon="trash-outline" title="This drive has been deleted" />;
}
