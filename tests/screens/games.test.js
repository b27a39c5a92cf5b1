import { screen } from '@testing-library/react-native';

import GamesFooter from '../../components/build/GamesFooter';
import SelectedGameChips from '../../components/build/SelectedGameChips';
import catalogue from '../fixtures/catalogue.json';
import { continueToResult, selectGames } from '../support/buildFlow';
import { pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { actAndFlush } from '../support/renderRuntimeHook';

// The navigator, the list and the text field each render again on a timer after mounting.
const MOUNT_TIMERS_MS = 500;

async function addGame(name) {
  await pressButton('Add a game');
  await typeText('Game name', name);
  await pressButton('Add game');
}

function getRenderedProps() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]));
}

/** Names the tile, chip row or footer that contains `node`. */
function getRegionName(node) {
  if (!node) return 'elsewhere';
  if (node.props.game) return node.props.game.name;
  if (node.type === SelectedGameChips) return 'chips';
  return node.type === GamesFooter ? 'footer' : getRegionName(node.parent);
}

test('disables Continue until a game is selected', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('finds a game by its alias', async () => {
  await renderApp();
  await typeText('Search games', 'cs2');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^Counter-Strike 2/);
});

test('deselects a game when its chip is pressed', async () => {
  await renderApp();
  await selectGames(['Fortnite']);
  await pressButton('Remove Fortnite');

  expect(screen.getByRole('checkbox', { name: /^Fortnite/ })).not.toBeChecked();
});

test('re-renders only the tile, the chips and the footer when a game is selected', async () => {
  await renderApp();
  await actAndFlush(() => new Promise((resolve) => setTimeout(resolve, MOUNT_TIMERS_MS)));
  const propsBefore = getRenderedProps();
  await pressControl('checkbox', /^Fortnite/);

  const changedNodes = [...getRenderedProps()].filter(
    ([node, props]) => propsBefore.get(node) !== props,
  );
  expect(new Set(changedNodes.map(([node]) => getRegionName(node)))).toEqual(
    new Set(['Fortnite', 'chips', 'footer']),
  );
});

test('offers to add a name that matches no game', async () => {
  await renderApp();
  await typeText('Search games', 'gta 6');
  await pressButton('Add “gta 6”');

  expect(screen.getByLabelText('Game name')).toHaveDisplayValue('gta 6');
});

test('shows "No benchmark data" for a custom game', async () => {
  await renderApp();
  await addGame('Test Arena');
  await pressButton('Continue');
  await continueToResult();

  expect(screen.getByText('Test Arena')).toBeOnTheScreen();
  expect(screen.getByText('No benchmark data')).toBeOnTheScreen();
});

test('rejects a one-character game name', async () => {
  await renderApp();
  await addGame('X');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 2 characters.');
});

test('selects the listed game when its exact name is added', async () => {
  await renderApp();
  await addGame('fortnite');

  expect(screen.getByRole('checkbox', { name: 'Fortnite, Battle royale' })).toBeChecked();
});

test('keeps the typed name when the custom game cannot be stored', async () => {
  const services = await renderApp();
  services.sqlite.failWrites();
  await addGame('Test Arena');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t store/);
  expect(screen.getByLabelText('Game name')).toHaveDisplayValue('Test Arena');
});

test('removes a deleted custom game from the selection', async () => {
  await renderApp();
  await addGame('Test Arena');
  await pressButton('Delete Test Arena');

  expect(screen.getByText('No games')).toBeOnTheScreen();
});

test('drops a selected game that a new catalogue no longer lists', async () => {
  const services = await renderApp();
  await selectGames(['Minecraft', 'Fortnite']);
  const games = catalogue.games.filter((game) => game.id !== 'minecraft');
  services.server.publishCatalogue({ ...catalogue, version: 'next', games });

  expect(await screen.findByText('1 game')).toBeOnTheScreen();
});
