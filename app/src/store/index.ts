import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { cartSlice } from './cart';
import { draftsSlice } from './drafts';
import { paymentSlice } from './payment';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';

/** Every slice listed here is saved to the device and restored at start-up. */
const slices = combineSlices(sessionSlice, settingsSlice, cartSlice, paymentSlice, draftsSlice);

export type RootState = ReturnType<typeof slices>;

/** Replaces the whole state with what was saved. A slice that is left out starts afresh. */
export const restored = createAction<Partial<RootState>>('restored');

export const store = configureStore<RootState>({
  reducer: (state, action) => slices(restored.match(action) ? action.payload : state, action),
});

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
