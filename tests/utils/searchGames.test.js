import { findSimilarGames, searchGames } from '../../utils/searchGames';
import catalogue from '../fixtures/catalogue.json';

const { games } = catalogue;
const getNames = (results) => results.map((game) => game.name);

describe('searchGames', () => {
  test.each([
    ['cs2', 'Counter-Strike 2'],
    ['gta 5', 'Grand Theft Auto V'],
    ['GTA5', 'Grand Theft Auto V'],
    ['baldurs gate', "Baldur's Gate 3"],
    ['Baldur’s Gate III', "Baldur's Gate 3"],
    ['ragnarok', 'God of War Ragnarök'],
    ['stalker', 'S.T.A.L.K.E.R. 2'],
    ['fifa', 'EA Sports FC 27'],
    ['counterstrike', 'Counter-Strike 2'],
    ['civilization 7', 'Civilization VII'],
    ['final fantasy 16', 'Final Fantasy XVI'],
    ['last of us part 2', 'The Last of Us Part II'],
    ['cod 6', 'Call of Duty: Black Ops 6'],
    ['warhammer 40000', 'Warhammer 40,000: Space Marine 2'],
    ['craft', 'Minecraft'],
    ['v', 'Valorant'],
    ['Overwatch® 2', 'Overwatch'],
  ])('finds %j first as %s', (query, expected) => {
    expect(searchGames(games, query)[0].name).toBe(expected);
  });

  test('lists the four Call of Duty titles for "cod" in catalogue order', () => {
    expect(getNames(searchGames(games, 'cod'))).toEqual([
      'Call of Duty: Warzone',
      'Call of Duty: Black Ops 7',
      'Call of Duty: Black Ops 6',
      'Call of Duty: Modern Warfare 4',
    ]);
  });

  test.each(['gta 6', 'gta vi', 'GTA6', '(*'])('finds nothing for %j', (query) => {
    expect(searchGames(games, query)).toEqual([]);
  });

  test('finds every game first by its full name', () => {
    expect(games.map((game) => searchGames(games, game.name)[0])).toEqual(games);
  });

  test('keeps a game in the results while its name is typed', () => {
    const missedQueries = games.flatMap((game) =>
      [...game.name]
        .map((_, index) => game.name.slice(0, index + 1))
        .filter((query) => !searchGames(games, query).includes(game)),
    );
    expect(missedQueries).toEqual([]);
  });

  test('returns every game for a blank query', () => {
    expect(searchGames(games, '  ')).toEqual(games);
  });

  test('finds a custom game with a non-Latin name', () => {
    const customGame = { name: '原神' };
    expect(searchGames([...games, customGame], '原')).toEqual([customGame]);
  });
});

describe('findSimilarGames', () => {
  test.each([
    ['fortnit', 'Fortnite'],
    ['Minecarft', 'Minecraft'],
    ['valorent', 'Valorant'],
    ['cyberpnk 2077', 'Cyberpunk 2077'],
    ['wticher', 'The Witcher 3'],
    ['hogwarts legasy', 'Hogwarts Legacy'],
  ])('suggests for %j the game %s', (name, expected) => {
    expect(findSimilarGames(games, name)[0].name).toBe(expected);
  });

  test.each(['', 'Test Arena', 'gta 6', 'Stardew Valley'])('suggests nothing for %j', (name) => {
    expect(findSimilarGames(games, name)).toEqual([]);
  });

  test('suggests at most three games', () => {
    expect(findSimilarGames(games, 'call of duty')).toHaveLength(3);
  });
});

test('lists the games of a genre after the games that match by name', () => {
  const games = [
    { name: 'Forza', genre: 'Racing' },
    { name: 'iRacing', genre: 'Simulation' },
  ];
  expect(searchGames(games, 'racing').map((game) => game.name)).toEqual(['iRacing', 'Forza']);
});
