import { randomUUID } from 'expo-crypto';

import { openExpoConnection } from '@/services/database/expoConnection';
import { obd } from '@/services/obd';
import { foreground } from '@/services/sensors/foreground';
import { createPhoneSource } from '@/services/sensors/phoneSource';

import { DataServices } from './DataServices';
import type { RecorderPolicy } from './types';

/** The pipeline on this device's own storage and sensors. */
export const createDataServices = (policy: RecorderPolicy): DataServices =>
  new DataServices({
    policy,
    newId: randomUUID,
    engineValues: (drive) => obd.valuesForSample(drive),
    openConnection: openExpoConnection,
    phone: { createSource: createPhoneSource, foreground },
  });
