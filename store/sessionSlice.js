import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  /** @type {import('../services/account/createSessionManager').Session | null} */
  initialState: null,
  reducers: {
    sessionChanged: (_session, action) => action.payload,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionChanged } = sessionSlice.actions;

/** Returns the session, which may have expired, or null for a guest. */
export const selectSession = (state) => state.session;
