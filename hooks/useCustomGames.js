import { useMutation, useQuery } from '@tanstack/react-query';

import {
  addCustomGame,
  listCustomGames,
  removeCustomGame,
} from '../services/database/customGameRepository';
import { CUSTOM_GAMES_KEY } from '../services/queryKeys';
import { useRuntime } from './useRuntime';

/**
 * Returns the custom games, which are loaded before the first screen.
 *
 * @returns {import('../services/database/customGameRepository').CustomGame[]}
 */
export function useCustomGames() {
  const { database } = useRuntime();
  return useQuery({ queryKey: CUSTOM_GAMES_KEY, queryFn: () => database.read(listCustomGames) })
    .data;
}

function useCustomGameMutation(writeChange) {
  const { database, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => database.write((connection) => writeChange(connection, variables)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CUSTOM_GAMES_KEY }),
  });
}

/** Mutation from `{name}` to the new game, or to the existing one with that name. */
export function useAddCustomGame() {
  return useCustomGameMutation(addCustomGame);
}

/** Mutation that takes the game's id. */
export function useRemoveCustomGame() {
  return useCustomGameMutation(removeCustomGame);
}
