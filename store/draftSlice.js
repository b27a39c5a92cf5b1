import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

/**
 * @typedef {object} Draft The build in progress.
 * @property {string} id Also the id of its chat thread, and of the build that saving creates.
 * @property {import('../services/api/schema').components['schemas']['BuildInput']} input
 *   `caseId` is null until a case is chosen.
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

function hasTargetChanged(previous, next) {
  return (
    next.resolution !== previous.resolution ||
    next.tierChoice !== previous.tierChoice ||
    (next.tierChoice === 'auto' && next.streaming !== previous.streaming)
  );
}

/** Returns `input` with `change`. A new resolution or tier turns integrated graphics off. */
export function applyInputChange(input, change) {
  const shouldResetIgpu = hasTargetChanged(input, { ...input, ...change });
  return { ...input, ...(shouldResetIgpu && { igpuMode: false }), ...change };
}

function changeInput(draft, change) {
  if (Object.entries(change).every(([field, value]) => draft.input[field] === value)) return;
  draft.input = applyInputChange(draft.input, change);
  draft.savedBuildId = null;
}

const draftSlice = createSlice({
  name: 'draft',
  initialState: createDraft,
  reducers: {
    inputChanged: (draft, { payload: change }) => changeInput(draft, change),
    gameToggled(draft, { payload: gameId }) {
      const { gameIds } = draft.input;
      changeInput(draft, {
        gameIds: gameIds.includes(gameId)
          ? gameIds.filter((id) => id !== gameId)
          : [...gameIds, gameId],
      });
    },
    budgetChanged(draft, { payload: budgetPence }) {
      draft.budgetPence = budgetPence;
    },
    draftReplaced: {
      prepare: (fields) => ({ payload: { ...createDraft(), ...fields } }),
      reducer: (draft, { payload }) => ({ ...payload, budgetPence: draft.budgetPence }),
    },
    // The saved build took the draft's id, so a later save creates another build.
    draftSaved: {
      prepare: (savedBuildId) => ({ payload: { savedBuildId, id: randomUUID() } }),
      reducer: (draft, { payload }) => ({ ...draft, ...payload, editOrigin: null }),
    },
  },
});

export const { budgetChanged, draftReplaced, draftSaved, gameToggled, inputChanged } =
  draftSlice.actions;
export const draftReducer = draftSlice.reducer;
