import { useAddCustomGame, useCustomGames, useRemoveCustomGame } from '../../hooks/useCustomGames';
import { createTestServices } from '../support/createTestServices';
import { actAndFlush, renderRuntimeHook } from '../support/renderRuntimeHook';

let services;
let view;

const useHooks = () => ({
  games: useCustomGames(),
  addGame: useAddCustomGame().mutateAsync,
  removeGame: useRemoveCustomGame().mutateAsync,
});
const addGame = (game) => actAndFlush(() => view.result.current.addGame(game));

beforeEach(async () => {
  services = createTestServices({ isOnline: false });
  view = await renderRuntimeHook(useHooks, services);
});

test('keeps an added game across a restart', async () => {
  await addGame({ name: 'Test Arena' });
  view.unmount();

  view = await renderRuntimeHook(useHooks, services);

  expect(view.result.current.games).toEqual([
    { id: expect.stringMatching(/^custom-[\da-f-]{36}$/), name: 'Test Arena', isCustom: true },
  ]);
});

test('returns the existing game for a name that differs only in case and spacing', async () => {
  const game = await addGame({ name: 'Test Arena' });

  expect(await addGame({ name: ' test  ARENA ' })).toEqual(game);
  expect(view.result.current.games).toEqual([game]);
});

test('removes a game', async () => {
  const { id } = await addGame({ name: 'Test Arena' });

  await actAndFlush(() => view.result.current.removeGame(id));

  expect(view.result.current.games).toEqual([]);
});
