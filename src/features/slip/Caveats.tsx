import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import type { Drive } from '@/lib/model';

import { driveCaveats } from './driveCaveats';

export function Caveats({ drive }: { drive: Drive }): ReactElement[] {
  return driveCaveats(drive).map((caveat) => <Notice key={caveat.message} {...caveat} />);
}
