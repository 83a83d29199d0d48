import { createSlice } from '@reduxjs/toolkit';

import { settingsChanged } from './settings';

/** Whether the latest write of the stored state failed. This slice itself is not stored. */
export const storageHealthSlice = createSlice({
  name: 'storageHealth',
  initialState: { writeFailed: false },
  reducers: { writeFailed: () => ({ writeFailed: true }) },
  extraReducers: (builder) => builder.addCase(settingsChanged, () => ({ writeFailed: false })),
});

export const { writeFailed } = storageHealthSlice.actions;
