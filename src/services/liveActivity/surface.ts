import type { ActivitySurface } from './types';

/** A browser has no such area. Phones use the siblings of this file. */
export const activitySurface: ActivitySurface = {
  show: () => Promise.resolve(),
  end: () => Promise.resolve(),
};
