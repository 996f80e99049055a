import type { Checkout } from '@burger/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Quantities } from './cart';
import { signedIn } from './session';

export type PayTarget =
  { purpose: 'cart' } | { purpose: 'topup'; amount: number } | { purpose: 'share'; groupId: string };

/** What is known of a payment. `failure` is an error code. */
export type Progress = Partial<Pick<Checkout, 'id' | 'orderId' | 'actionUrl'>> &
  Pick<Checkout, 'status'> & { failure?: string };

/** One tap on the pay button, kept on the device until the customer has seen how it ended. */
export type Attempt = Progress & {
  key: string;
  userId: string;
  target: PayTarget;
  /** What the cart held when it was sent. A saved attempt may lack it. */
  quantities?: Quantities;
};

type PaymentState = { attempt: Attempt | null; lastCardId: string | null };

const initialState: PaymentState = { attempt: null, lastCardId: null };

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    attemptChanged(state, { payload }: PayloadAction<Attempt>) {
      state.attempt = payload;
    },
    /** An attempt whose end is not known yet is never forgotten. */
    outcomeSeen(state) {
      if (state.attempt?.status !== 'pending') state.attempt = null;
    },
    cardUsed(state, { payload }: PayloadAction<string | null>) {
      state.lastCardId = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state, { payload: { user } }) =>
      state.attempt?.userId === user.id ? state : initialState,
    ),
});

export const { attemptChanged, outcomeSeen, cardUsed } = paymentSlice.actions;
