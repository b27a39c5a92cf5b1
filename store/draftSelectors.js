/** Memoised views of the draft. Those that need games take `(state, catalogueIndex, customGames)`. */
import { createSelector } from '@reduxjs/toolkit';

import { createBuildContent } from '../recommender/createBuildContent';
import { estimateBuild } from '../recommender/estimateBuild';
import { getCaseOptions } from '../recommender/getCaseOptions';
import { recommendBuild } from '../recommender/recommendBuild';
import { isSameInput } from '../utils/isSameInput';

const selectCatalogueIndex = (_state, catalogueIndex) => catalogueIndex;
const selectCustomGames = (_state, _catalogueIndex, customGames) => customGames;
const createInputSelector = (field) => (state) => state.draft.input[field];

export const selectDraft = (state) => state.draft;
export const selectBudgetPence = (state) => state.draft.budgetPence;
export const selectResolution = createInputSelector('resolution');
export const selectIsCaseSelected = (state, caseId) => state.draft.input.caseId === caseId;
export const selectIsGameSelected = (state, gameId) => state.draft.input.gameIds.includes(gameId);

/** True while a saved build is being edited and an answer differs from when editing began. */
export const selectHasEditChanges = ({ draft: { editOrigin, input } }) =>
  editOrigin !== null && !isSameInput(editOrigin.input, input);

/** The selected games, without any that the catalogue or the user has since removed. */
export const selectGames = createSelector(
  [createInputSelector('gameIds'), selectCatalogueIndex, selectCustomGames],
  (gameIds, catalogueIndex, customGames) =>
    gameIds
      .map((id) => catalogueIndex?.gamesById.get(id) ?? customGames.find((game) => game.id === id))
      .filter(Boolean),
);

// Separate from `selectInput`, so that choosing a case does not recompute the case options.
const selectInputWithoutCase = createSelector(
  [
    selectGames,
    ...['resolution', 'streaming', 'storageTb', 'tierChoice', 'igpuMode'].map(createInputSelector),
  ],
  (games, resolution, streaming, storageTb, tierChoice, igpuMode) => ({
    gameIds: games.map((game) => game.id),
    resolution,
    streaming,
    storageTb,
    caseId: null,
    tierChoice,
    igpuMode,
  }),
);

export const selectInput = createSelector(
  [selectInputWithoutCase, createInputSelector('caseId')],
  (input, caseId) => ({ ...input, caseId }),
);

export const selectCaseOptions = createSelector(
  [selectCatalogueIndex, selectInputWithoutCase],
  getCaseOptions,
);

export const selectEstimate = createSelector([selectCatalogueIndex, selectInput], estimateBuild);

/** Null without a catalogue or a game. */
export const selectRecommendation = createSelector(
  [selectCatalogueIndex, selectInput],
  (catalogueIndex, input) =>
    catalogueIndex && input.gameIds.length > 0 ? recommendBuild(catalogueIndex, input) : null,
);

/** The draft as a BuildContent, or null when it has no build. */
export const selectDraftBuild = createSelector(
  [selectCatalogueIndex, selectInput, selectRecommendation, selectGames],
  (catalogueIndex, input, recommendation, games) =>
    recommendation?.status === 'ok'
      ? createBuildContent(catalogueIndex, input, recommendation, games)
      : null,
);
