import { getStateFromPath } from '@react-navigation/native';

import { SHARE_PATH, decodeShareParams, encodeShareQuery } from '../../utils/shareLink';
import { createCatalogueIndex, createInput } from '../support/catalogueFactories';

const catalogueIndex = createCatalogueIndex();

/** Parses the link with the app's router, so that the test covers its decoding too. */
function decodeQuery(query) {
  const { params } = getStateFromPath(`${SHARE_PATH}?${query}`).routes[0];
  return decodeShareParams(catalogueIndex, params);
}

function encodeCustomGames(names) {
  const games = names.map((name, index) => ({ id: `custom-id-${index}`, name, isCustom: true }));
  return encodeShareQuery(createInput({ gameIds: games.map((game) => game.id) }), games);
}

test('writes a readable query', () => {
  expect(encodeShareQuery(createInput({ gameIds: ['fortnite', 'rust'] }), [])).toMatch(
    /^games=fortnite,rust&res=1080p&tb=2&tier=auto&case=case&check=\w+$/,
  );
});

test.each([
  {},
  { igpuMode: true },
  { resolution: '4K', streaming: true, storageTb: 8, tierChoice: 'raider', caseId: null },
])('restores the input %j', (overrides) => {
  const input = createInput(overrides);
  expect(decodeQuery(encodeShareQuery(input, []))).toMatchObject({ status: 'ok', input });
});

test.each(['Test Arena', 'A&B=C, 100% + #1?', '50%2C off', 'Ōkami/大神', '🎮'.repeat(60)])(
  'restores the custom game name %j',
  (name) => {
    expect(decodeQuery(encodeCustomGames([name])).customGames).toEqual([{ id: 'custom-1', name }]);
  },
);

test('keeps the order of catalogue and custom games', () => {
  const customGame = { id: 'custom-abc', name: 'Test Arena', isCustom: true };
  const query = encodeShareQuery(createInput({ gameIds: ['custom-abc', 'game'] }), [customGame]);
  expect(decodeQuery(query).input.gameIds).toEqual(['custom-1', 'game']);
});

test('leaves out a custom game that is not in the build', () => {
  const customGame = { id: 'custom-abc', name: 'Private', isCustom: true };
  expect(encodeShareQuery(createInput(), [customGame])).not.toContain('Private');
});

test('ignores a tracking parameter', () => {
  expect(decodeQuery(`${encodeShareQuery(createInput(), [])}&fbclid=123`).status).toBe('ok');
});

test('turns integrated graphics off where it is unavailable', () => {
  const query = encodeShareQuery(createInput({ igpuMode: true, resolution: '4K' }), []);
  expect(decodeQuery(query).input.igpuMode).toBe(false);
});

describe('a damaged link', () => {
  const query = encodeCustomGames(['Test Arena']);

  test('is detected wherever the link is truncated', () => {
    const statuses = [...query].map((_, length) => decodeQuery(query.slice(0, length)).status);
    expect(new Set(statuses)).toEqual(new Set(['damaged']));
  });

  test.each([
    ['a changed value', query.replace('tb=2', 'tb=4')],
    ['a changed name', query.replace('Arena', 'Arens')],
    ['a missing parameter', query.replace('&case=case', '')],
    ['a repeated parameter', `${query}&tb=2`],
    ['a 1-character name', encodeCustomGames(['X'])],
    ['a 61-character name', encodeCustomGames(['X'.repeat(61)])],
    ['no games', encodeCustomGames([])],
  ])('is detected with %s', (_, damagedQuery) => {
    expect(decodeQuery(damagedQuery)).toEqual({ status: 'damaged' });
  });

  test.each([
    [30, 'ok'],
    [31, 'damaged'],
  ])('with %i unlisted games has the status %s', (length, expected) => {
    const gameIds = Array.from({ length }, (_, index) => `game-${index}`);
    expect(decodeQuery(encodeShareQuery(createInput({ gameIds }), [])).status).toBe(expected);
  });
});

test('names a removed game and keeps the others', () => {
  const query = encodeShareQuery(createInput({ gameIds: ['removed', 'game'] }), []);
  expect(decodeQuery(query)).toMatchObject({
    removedGameIds: ['removed'],
    input: { gameIds: ['game'] },
  });
});

test('names a removed case and clears it', () => {
  expect(decodeQuery(encodeShareQuery(createInput({ caseId: 'removed' }), []))).toMatchObject({
    removedCaseId: 'removed',
    input: { caseId: null },
  });
});
