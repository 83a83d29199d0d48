import { format } from 'date-fns/format';

import type { DriveMode } from '@/engine/options';
import type { Drive } from '@/lib/model';

export const DRIVE_TITLES: Record<DriveMode, string> = {
  drag: 'Drag run',
  brake: 'Braking run',
  lap: 'Lap session',
  bike: 'Bike ride',
  drift: 'Drift session',
  free: 'Free drive',
};

export const vehicleLabel = ({ vehicleName }: Pick<Drive, 'vehicleName'>): string =>
  vehicleName ?? 'No vehicle';

export const rolloutLabel = (rollout: boolean): string => (rollout ? '1 ft rollout' : 'No rollout');

/** "Drag run · 1 ft rollout" */
export const driveSetup = ({ mode, rollout }: Drive): string =>
  mode === 'drag' ? `${DRIVE_TITLES[mode]} · ${rolloutLabel(rollout)}` : DRIVE_TITLES[mode];

/** What exported files are named after. */
export const exportTitle = ({ mode, startedAt, vehicleName }: Drive): string =>
  `${mode} ${format(startedAt, 'yyyy-MM-dd HHmm')} ${vehicleName ?? ''}`;
