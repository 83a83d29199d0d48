import { z } from 'zod';

import { DEFAULT_ENGINE_OPTIONS, DRIVE_MODES, SENSITIVITIES } from '@/engine/options';
import { DISTANCE_UNITS, SPEED_UNITS } from '@/helpers/formatUnits';

export const OBD_MODES = ['off', 'demo', 'ble', 'wifi'] as const;
export type ObdMode = (typeof OBD_MODES)[number];

const optionalText = z.string().min(1).nullable().catch(null);

/** Each setting that is missing or damaged takes its default, and the others are kept. */
export const settingsSchema = z.object({
  units: z
    .object({
      speed: z.enum(SPEED_UNITS).catch('mph'),
      distance: z.enum(DISTANCE_UNITS).catch('ft'),
    })
    .catch({ speed: 'mph', distance: 'ft' }),
  rollout: z.boolean().catch(DEFAULT_ENGINE_OPTIONS.rollout),
  sensitivity: z.enum(SENSITIVITIES).catch(DEFAULT_ENGINE_OPTIONS.sensitivity),
  mode: z.enum(DRIVE_MODES).catch(DEFAULT_ENGINE_OPTIONS.mode),
  entrySpeedMps: z.number().positive().catch(DEFAULT_ENGINE_OPTIONS.entrySpeedMps),
  vehicleId: optionalText,
  /** False runs the app on GPS alone. */
  motionAllowed: z.boolean().catch(true),
  designId: z.string().min(1).catch('standard'),
  schemeIndex: z.int().min(0).max(3).catch(0),
  obdMode: z.enum(OBD_MODES).catch('off'),
  obdDeviceId: optionalText,
  wifiHost: optionalText,
  wifiPort: z.int().min(1).max(65535).nullable().catch(null),
  /** Epoch milliseconds. */
  safetyAcceptedAt: z.number().nullable().catch(null),
  firstLaunchDone: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
