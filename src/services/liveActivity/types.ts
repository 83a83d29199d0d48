import type { Glance } from '@/services/glance/glance';

/** The system's area for live values. */
export interface ActivitySurface {
  /** Starts the activity, or updates it. */
  show(glance: Glance): Promise<void>;
  /** Also ends one that an earlier launch left behind. */
  end(): Promise<void>;
}

/** With no update for this long the app has died, and its values must not pass for live ones. */
export const STALE_AFTER_MS = 15_000;
