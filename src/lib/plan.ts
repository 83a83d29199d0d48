// The one place that decides what is free. Whatever is not named here is free.
import { format } from 'date-fns/format';

import type { DriveMode } from '@/engine/options';

import { DEFAULT_SETTINGS, type ObdMode, type Settings } from './settings';

export type ProFeature =
  'zeroToSixty' | 'laps' | 'history' | 'adapter' | 'designs' | 'templates' | 'video';

export const FREE_RUNS_PER_MONTH = 5;
export const FREE_DRIVES = 3;

export interface Plan {
  /** Every `ProFeature` as a whole: the lap list in any mode, video, and so on. */
  isPro: boolean;
  allowsMode(mode: DriveMode): boolean;
  allowsObdMode(obdMode: ObdMode): boolean;
  allowsLook(designId: string, schemeIndex: number): boolean;
  /** By its place in the list of share templates. */
  allowsTemplate(index: number): boolean;
  /** By its place in History, newest first. */
  allowsDrive(index: number): boolean;
  /** The 0-60 times still to be shown this month. Null is unlimited. */
  runsLeft(runsUsed: number): number | null;
}

const FREE_PLAN: Plan = {
  isPro: false,
  allowsMode: (mode) => mode !== 'lap',
  allowsObdMode: (obdMode) => obdMode === 'off' || obdMode === 'demo',
  allowsLook: (designId, schemeIndex) =>
    designId === DEFAULT_SETTINGS.designId && schemeIndex === DEFAULT_SETTINGS.schemeIndex,
  allowsTemplate: (index) => index === 0,
  allowsDrive: (index) => index < FREE_DRIVES,
  runsLeft: (runsUsed) => Math.max(0, FREE_RUNS_PER_MONTH - runsUsed),
};

const PRO_PLAN: Plan = {
  isPro: true,
  allowsMode: () => true,
  allowsObdMode: () => true,
  allowsLook: () => true,
  allowsTemplate: () => true,
  allowsDrive: () => true,
  runsLeft: () => null,
};

export const planFor = (isPro: boolean): Plan => (isPro ? PRO_PLAN : FREE_PLAN);

/** The calendar month in the phone's own time zone. */
export const monthKeyOf = (at: number): string => format(at, 'yyyy-MM');

/** The settings in force. Choices made under Pro stay stored, and come back with it. */
export function settingsUnder(plan: Plan, stored: Settings): Settings {
  const { mode, obdMode, designId, schemeIndex } = DEFAULT_SETTINGS;
  return {
    ...stored,
    ...(!plan.allowsMode(stored.mode) && { mode }),
    ...(!plan.allowsObdMode(stored.obdMode) && { obdMode }),
    ...(!plan.allowsLook(stored.designId, stored.schemeIndex) && { designId, schemeIndex }),
  };
}
