import { z } from 'zod';

import { GARAGE_TYPES, type VehicleType } from '@/lib/model';

export const VEHICLE_TYPE_NAMES: Record<VehicleType, string> = {
  car: 'Car',
  motorcycle: 'Motorcycle',
  kart: 'Kart',
};

const MAX_NAME_CHARACTERS = 40;
const MIN_WEIGHT_KG = 10;
const MAX_WEIGHT_KG = 20000;

/** Counts code points, so that an emoji isn't two characters. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_CHARACTERS,
    `Use ${MAX_NAME_CHARACTERS} characters or fewer.`,
  );

/** Three decimals are refused, since "1,250" could be either of two weights. */
const weightSchema = z
  .string()
  .trim()
  .regex(/^(\d+([.,]\d{0,2})?)?$/, 'Enter a number such as 1250 or 172.5.')
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
  .refine(
    (kg) => kg === null || (kg >= MIN_WEIGHT_KG && kg <= MAX_WEIGHT_KG),
    `Enter a weight from ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG} kg.`,
  );

export const vehicleSchema = z.object({
  name: nameSchema,
  type: z.enum(GARAGE_TYPES),
  weightKg: weightSchema,
});
