import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { NO_ENTITLEMENT } from '@/lib/billing';

/** The store's last answer. It holds, however old, until another check succeeds. */
export const entitlementSchema = z.object({
  pro: z.boolean().catch(NO_ENTITLEMENT.pro),
  source: z.enum(['yearly', 'lifetime', 'none']).catch(NO_ENTITLEMENT.source),
  expiresAt: z.number().nullable().catch(null),
  checkedAt: z.number().nullable().catch(null),
});

export type CachedEntitlement = z.infer<typeof entitlementSchema>;

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: entitlementSchema.parse({}),
  reducers: {
    entitlementChecked: (_state, { payload }: PayloadAction<CachedEntitlement>) => payload,
  },
});

export const { entitlementChecked } = entitlementSlice.actions;
