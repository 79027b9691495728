import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The two sessions are independent. Editors use the staff session. */
export type SessionKind = 'staff' | 'business';

/** `restoring` lasts until the keychain has been read. `expired` is a sign-out that a 401 caused. */
export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn' | 'expired';

const initialState: Record<SessionKind, SessionStatus> = {
  staff: 'restoring',
  business: 'restoring',
};

/** Tokens stay out of the store. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSessionStatus(
      state,
      action: PayloadAction<{kind: SessionKind; status: SessionStatus}>,
    ) {
      state[action.payload.kind] = action.payload.status;
    },
  },
});
