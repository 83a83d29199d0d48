import { createLiveActivity } from 'expo-widgets';

import { driveActivityLayout } from './driveActivityLayout';
import { STALE_AFTER_MS, type ActivitySurface } from './types';

const activities = createLiveActivity('Drive', driveActivityLayout);

let current: ReturnType<typeof activities.start> | null = null;

export const activitySurface: ActivitySurface = {
  async show(glance) {
    const staleAt = new Date(Date.now() + STALE_AFTER_MS);
    if (current) await current.update(glance, staleAt);
    else current = activities.start(glance, undefined, staleAt);
  },
  async end() {
    current = null;
    await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
  },
};
