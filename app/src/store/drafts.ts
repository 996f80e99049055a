import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** A message that has left without an answer. */
type Unconfirmed = { key: string; text: string; photoKey?: string };

/** What has been typed in each order's chat and not yet sent. */
type DraftsState = Record<string, { text: string; unconfirmed?: Unconfirmed } | undefined>;
type InChat<Payload> = PayloadAction<{ orderId: string } & Payload>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftTyped(state, { payload: { orderId, text } }: InChat<{ text: string }>) {
      state[orderId] = text ? { ...state[orderId], text } : undefined;
    },
    draftLeft(state, { payload: { orderId, ...unconfirmed } }: InChat<Unconfirmed>) {
      state[orderId] = { text: state[orderId]?.text ?? '', unconfirmed };
    },
    /** Whatever was typed while the message was on its way stays. */
    draftSent(state, { payload: { orderId, text } }: InChat<{ text: string }>) {
      const typed = state[orderId]?.text ?? '';
      const rest = typed.startsWith(text) ? typed.slice(text.length).trimStart() : typed;
      state[orderId] = rest ? { text: rest } : undefined;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { draftTyped, draftLeft, draftSent } = draftsSlice.actions;
