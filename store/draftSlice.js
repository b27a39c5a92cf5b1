import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { sessionChanged } from './sessionSlice';

/**
 * @typedef {object} EditOrigin The saved build being edited.
 * @property {string} id
 * @property {string} name
 * @property {string} updatedAt The version that saving may overwrite.
 * @property {import('../recommender/types').BuildInput} input The draft's input when editing began.
 */

/**
 * @typedef {object} Draft The build in progress.
 * @property {string} id The id of its chat thread, which moves to the build that saving creates.
 * @property {import('../recommender/types').BuildInput} input
 * @property {number | null} budgetPence
 * @property {EditOrigin | null} editOrigin
 * @property {string | null} savedBuildId The build that the draft was saved as, until the input changes.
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
    // An origin that was already outdated stays so, or saving would overwrite another device's edit.
    buildRenamed({ editOrigin }, { payload: { build, previousUpdatedAt } }) {
      if (editOrigin?.id !== build.id || editOrigin.updatedAt !== previousUpdatedAt) return;
      editOrigin.name = build.name;
      editOrigin.updatedAt = build.updatedAt;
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

export const { budgetChanged, buildRenamed, draftReplaced, draftSaved, inputChanged } =
  draftSlice.actions;
export const draftReducer = draftSlice.reducer;
