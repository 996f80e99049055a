import type { User } from '@burger/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState = { token: string | null; user: User | null };

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ token: string; user: User }>) => ({
      token: payload.token,
      user: payload.user,
    }),
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    signedOut: () => initialState,
  },
});

export const { signedIn, userChanged, signedOut } = sessionSlice.actions;
