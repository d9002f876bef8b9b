import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearCache } from './actions';

/** Values kept on this device for the signed-in user, such as filters, drafts and the timer. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {} as Record<string, unknown>,
  reducers: {
    setPreferences: (state, { payload }: PayloadAction<Record<string, unknown>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(clearCache, () => ({})),
});

export const { setPreferences } = preferencesSlice.actions;
