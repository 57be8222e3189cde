import type { User } from '@hoofnote/domain/records';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SignedOutDetails {
  reason?: 'sessionExpired' | 'accountDeleted' | 'storageFailed';
  /** The account whose records are still on the phone. */
  email?: string;
}

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Outlasts the session by design: screens render once more while the navigator removes them. */
  user: User | null;
  signedOutDetails: SignedOutDetails;
}

const initialState: SessionState = { status: 'loading', user: null, signedOutDetails: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountOpened: (_state, { payload: user }: PayloadAction<User>): SessionState => ({
      status: 'signedIn',
      user,
      signedOutDetails: {},
    }),
    userChanged(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    signedOut(state, { payload: details }: PayloadAction<SignedOutDetails>) {
      state.status = 'signedOut';
      state.signedOutDetails = details;
    },
  },
});

export const { accountOpened, userChanged, signedOut } = sessionSlice.actions;
