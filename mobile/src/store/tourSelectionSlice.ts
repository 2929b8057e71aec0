import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signOutUser } from './authSlice';

export interface TourSelection {
  tourId: string | null;
  selectedAtMs: number;
}

const initialState: TourSelection = { tourId: null, selectedAtMs: 0 };

export const tourSelectionSlice = createSlice({
  name: 'tourSelection',
  initialState,
  reducers: {
    selectTour: {
      prepare: (tourId: string) => ({ payload: { tourId, selectedAtMs: Date.now() } }),
      reducer: (_state, action: PayloadAction<TourSelection>) => action.payload,
    },
  },
  extraReducers: (builder) => builder.addCase(signOutUser, () => initialState),
});

export const { selectTour } = tourSelectionSlice.actions;
