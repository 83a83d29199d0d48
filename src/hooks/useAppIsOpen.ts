import { useSyncExternalStore } from 'react';

import { foreground } from '@/services/sensors/foreground';

/** False while the app is in the background or the screen is locked. */
export const useAppIsOpen = (): boolean =>
  useSyncExternalStore(foreground.subscribe, foreground.isActive);
