import type { PaymentMethod, User } from '@burger/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { deviceLanguage } from '../device/language';
import { signedOut } from './session';

export type SettingsState = Pick<User, 'locale' | 'theme'> & {
  notifications: boolean;
  lastPaymentMethod: PaymentMethod | null;
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    locale: deviceLanguage() === 'ar' ? 'ar' : 'en',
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
