import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { createBuildStackState } from '../constants/buildSteps';
import { draftReplaced } from '../store/draftSlice';
import { useCatalogue } from './useCatalogue';
import { useAddCustomGame } from './useCustomGames';

/**
 * Mutation that replaces the draft and opens the Build tab. It takes `{input, games, editOrigin?}`
 * from a saved or shared build, or `{}` for an empty draft. A game that the catalogue lacks
 * becomes one of this device's custom games, so its name is kept.
 */
export function useReplaceDraft() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { catalogueIndex } = useCatalogue();
  const addCustomGame = useAddCustomGame();

  async function getLocalGameId({ id, name }) {
    if (catalogueIndex?.gamesById.has(id)) return id;
    return (await addCustomGame.mutateAsync({ name })).id;
  }

  async function replaceDraft({ input, games = [], editOrigin = null }) {
    const gameIds = [...new Set(await Promise.all(games.map(getLocalGameId)))];
    const localInput = { ...input, gameIds };
    const localOrigin = editOrigin && { ...editOrigin, input: localInput };
    dispatch(draftReplaced(input ? { input: localInput, editOrigin: localOrigin } : {}));
    navigation.navigate('BuildTab', { state: createBuildStackState(input ? 'Result' : 'Games') });
  }

  return useMutation({ mutationFn: replaceDraft });
}
