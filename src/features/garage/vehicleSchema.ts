import { z } from 'zod';

import type { WeightUnit } from '@/helpers/formatUnits';
import { GARAGE_TYPES, type VehicleInput } from '@/lib/model';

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
function weightKgSchema(unit: WeightUnit): z.ZodType<number | null, string> {
  const [min, max] = [MIN_WEIGHT_KG, MAX_WEIGHT_KG].map((kg) => Math.round(kg / unit.kg));
  return z
    .string()
    .trim()
    .regex(/^(\d+([.,]\d{0,2})?)?$/, 'Enter a number such as 1250 or 172.5.')
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(
      z
        .number()
        .refine(
          (weight) => weight >= min && weight <= max,
          `Enter a weight from ${min} to ${max} ${unit.name}.`,
        )
        .nullable(),
    )
    .transform((weight) => weight && weight * unit.kg);
}

interface VehicleFields extends Omit<VehicleInput, 'weightKg'> {
  /** As typed, in the user's unit. */
  weightKg: string;
}

export const vehicleSchema = (unit: WeightUnit): z.ZodType<VehicleInput, VehicleFields> =>
  z.object({ name: nameSchema, type: z.enum(GARAGE_TYPES), weightKg: weightKgSchema(unit) });
