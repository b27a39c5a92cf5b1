import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { sessionChanged } from './sessionSlice';

/**
 * @typedef {object} Draft The build in progress.
 * @property {string} id The id of its chat thread, which moves to the build that saving creates.
 * @property {import('../recommender/types').BuildInput} input
 * @property {number | null} budgetPence
 * @property {{id: string, name: string, updatedAt: string} | null} editOrigin The saved build being edited.
 * @property {string | null} savedBuildId The saved build with this input, until the input changes.
 */

/** @returns {Draft} */
export function createDraft() {
  return {
    id: randomUUID(),
    input: {
      gameIds: [],
      resolution: '1440p',
      streaming: false,
      storageTb: 2,
      caseId: null,
      tierChoice: 'auto',
      igpuMode: false,
    },
    budgetPence: null,
    editOrigin: null,
    savedBuildId: null,
  };
}

const draftSlice = createSlice({
  name: 'draft',
  initialState: createDraft,
  reducers: {
    inputChanged(draft, { payload: input }) {
      draft.input = input;
      draft.savedBuildId = null;
    },
    budgetChanged(draft, { payload: budgetPence }) {
      draft.budgetPence = budgetPence;
    },
    draftReplaced: {
      prepare: (fields) => ({ payload: { ...createDraft(), ...fields } }),
      reducer: (draft, { payload }) => ({ ...payload, budgetPence: draft.budgetPence }),
    },
    // The chat thread moved to the saved build, so later changes start another.
    draftSaved: {
      prepare: (savedBuildId) => ({ payload: { savedBuildId, id: randomUUID() } }),
      reducer: (draft, { payload }) => ({ ...draft, ...payload, editOrigin: null }),
    },
  },
  extraReducers(builder) {
    // The edited build belongs to the previous account after a sign-in or sign-out, but not expiry.
    builder.addCase(sessionChanged, (draft, { payload: session }) => {
      if (session === null || session.accessToken) draft.editOrigin = null;
    });
  },
});

export const { budgetChanged, draftReplaced, draftSaved, inputChanged } = draftSlice.actions;
export const draftReducer = draftSlice.reducer;
