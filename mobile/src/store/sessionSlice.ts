import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@throughline/domain/accounts';
import type { CalendarDate } from '@throughline/domain/dates';
import { endSession, restoreCache } from './actions';

export interface AccountState extends Omit<Account, 'server_time'> {
  /** Server time minus device time. */
  clockOffsetMs: number;
}

interface SessionState {
  status: 'starting' | 'signed_out' | 'signed_in';
  /** Null until `GET /me` has answered once for this sign-in. */
  account: AccountState | null;
  isOnline: boolean;
  /** The date in the device's time zone. */
  currentDate: CalendarDate;
}

const initialState: SessionState = {
  status: 'starting',
  account: null,
  isOnline: true,
  currentDate: '1970-01-01',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    updateSession(state, { payload }: PayloadAction<Partial<SessionState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restoreCache, (state, { payload }) => ({ ...state, account: payload.account }))
      .addCase(endSession, () => ({ ...initialState, status: 'signed_out' as const })),
});

export const { updateSession } = sessionSlice.actions;
