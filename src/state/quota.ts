import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** The drives that used a free 0-60, by month. Ids and not a count, so that none counts twice. */
export const quotaSchema = z.object({
  driveIdsByMonth: z.record(z.string(), z.array(z.string())).catch({}),
});

export const quotaSlice = createSlice({
  name: 'quota',
  initialState: quotaSchema.parse({}),
  reducers: {
    runCounted({ driveIdsByMonth }, action: PayloadAction<{ driveId: string; monthKey: string }>) {
      const { driveId, monthKey } = action.payload;
      if (Object.values(driveIdsByMonth).flat().includes(driveId)) return;
      driveIdsByMonth[monthKey] = [...(driveIdsByMonth[monthKey] ?? []), driveId];
    },
  },
});

export const { runCounted } = quotaSlice.actions;
