import type { Locale } from '@qafila/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';

interface SettingsState {
  /** Null follows the device's language. */
  locale: Locale | null;
  appearance: Appearance;
  isRelayEnabled: boolean;
}

const initialState: SettingsState = { locale: null, appearance: 'system', isRelayEnabled: true };

/** Settings of the phone, which outlive a sign-out. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<SettingsState>>) => ({ ...state, ...action.payload }),
  },
});

export const { updateSettings } = settingsSlice.actions;
