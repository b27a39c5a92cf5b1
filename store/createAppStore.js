import { configureStore } from '@reduxjs/toolkit';

import { createDraft, draftReducer } from './draftSlice';
import { sessionReducer } from './sessionSlice';

/** Creates the store from the restored draft and session, either of which can be null. */
export function createAppStore({ draft, session }) {
  return configureStore({
    reducer: { draft: draftReducer, session: sessionReducer },
    // A draft stored by an earlier release gets the defaults of fields added since.
    preloadedState: { draft: { ...createDraft(), ...draft }, session },
    devTools: __DEV__,
  });
}
