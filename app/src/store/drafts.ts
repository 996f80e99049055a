import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** What has been typed in each order's chat and not yet sent. */
type DraftsState = Record<string, string>;
type Typed = PayloadAction<{ orderId: string; text: string }>;

const initialState: DraftsState = {};

function keep(state: DraftsState, orderId: string, text: string): void {
  if (text) state[orderId] = text;
  else delete state[orderId];
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftTyped: (state, { payload: { orderId, text } }: Typed) => keep(state, orderId, text),
    /** Whatever was typed while the message was on its way stays. */
    draftSent(state, { payload: { orderId, text } }: Typed) {
      const draft = state[orderId];
      if (draft?.startsWith(text)) keep(state, orderId, draft.slice(text.length).trimStart());
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { draftTyped, draftSent } = draftsSlice.actions;
