import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';

import { applyInputChange } from '../recommender/applyInputChange';
import { MAX_GAME_COUNT } from '../recommender/constants';
import { selectInput } from '../store/draftSelectors';
import { inputChanged } from '../store/draftSlice';
import { displayToast } from '../utils/displayToast';
import { useCatalogue } from './useCatalogue';
import { useCustomGames } from './useCustomGames';

const ignoreChange = () => true;

/**
 * Runs a selector from `store/draftSelectors` with the catalogue and the custom games. Earlier steps
 * stay mounted under the current one, so a screen without focus keeps its last result.
 */
export function useDraftSelector(selector) {
  const { catalogueIndex } = useCatalogue();
  const customGames = useCustomGames();
  const isEqual = useIsFocused() ? Object.is : ignoreChange;
  return useSelector((state) => selector(state, catalogueIndex, customGames), isEqual);
}

/** Returns stable functions that change the draft, without subscribing the caller to it. */
export function useDraftActions() {
  const store = useStore();
  const { catalogueIndex } = useCatalogue();
  const customGames = useCustomGames();

  const changeInput = useCallback(
    (inputChange) => {
      const { input } = store.getState().draft;
      if (Object.entries(inputChange).every(([field, value]) => input[field] === value)) return;
      store.dispatch(inputChanged(applyInputChange(catalogueIndex, input, inputChange)));
    },
    [store, catalogueIndex],
  );

  const setGameSelected = useCallback(
    (gameId, isSelected) => {
      const { gameIds } = selectInput(store.getState(), catalogueIndex, customGames);
      const otherIds = gameIds.filter((id) => id !== gameId);
      if (isSelected && otherIds.length >= MAX_GAME_COUNT) {
        displayToast(`You can pick up to ${MAX_GAME_COUNT} games. Remove one first.`, 'error');
        return;
      }
      changeInput({ gameIds: isSelected ? [...otherIds, gameId] : otherIds });
    },
    [store, catalogueIndex, customGames, changeInput],
  );

  return { changeInput, setGameSelected };
}
