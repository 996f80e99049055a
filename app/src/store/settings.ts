import type { PaymentMethod, User } from '@burger/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { signedOut } from './session';

export type SettingsState = Pick<User, 'locale' | 'theme'> & {
  notifications: boolean;
  lastPaymentMethod: PaymentMethod | null;
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    locale: getLocales()[0].languageCode === 'ar' ? 'ar' : 'en',
    theme: 'system',
    notifications: true,
    lastPaymentMethod: null,
  }),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.lastPaymentMethod = null;
    }),
});

export const { settingsChanged } = settingsSlice.actions;
