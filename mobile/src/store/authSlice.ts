import type { User } from '@qafila/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `chosen` by the user, or `forced` because the server rejected the refresh token. */
export type SignOutReason = 'chosen' | 'forced';

interface AuthState {
  user: User | null;
  lastSignOutReason: SignOutReason | null;
}

const initialState: AuthState = { user: null, lastSignOutReason: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signInUser: (_state, action: PayloadAction<User>) => ({ user: action.payload, lastSignOutReason: null }),
    /** Ignores a response that arrives after its account has signed out. */
    updateUser(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) state.user = action.payload;
    },
    signOutUser: (_state, action: PayloadAction<SignOutReason>) => ({ user: null, lastSignOutReason: action.payload }),
  },
});

export const { signInUser, updateUser, signOutUser } = authSlice.actions;
