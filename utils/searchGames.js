/** @typedef {{name: string, aliases?: string[], genre?: string}} SearchableGame */

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx';
const NUMBER_BY_NUMERAL = new Map(
  ROMAN_NUMERALS.split(' ').map((numeral, index) => [numeral, String(index + 1)]),
);

const MIN_SUBSTRING_LENGTH = 4;
const MIN_GENRE_QUERY_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_SIMILAR_COUNT = 3;

const searchIndexes = new WeakMap();

/** Splits text into lower-case words and numbers, without diacritics or punctuation. */
function tokenize(text) {
  const plainText = text
    .replace(/[™®©]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`.,]/g, '')
    .replace(/&/g, ' and ');
  return plainText.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
}

function convertNumeral(token) {
  return NUMBER_BY_NUMERAL.get(token) ?? token;
}

/** Returns the text without spaces, as written and with its roman numerals as digits. */
function getSpellings(tokens) {
  return [...new Set([tokens.join(''), tokens.map(convertNumeral).join('')])];
}

function createEntry(game) {
  const tokenLists = [game.name, ...(game.aliases ?? [])].map(tokenize);
  const tokens = tokenLists.flat();
  return {
    game,
    genre: tokenize(game.genre ?? '').join(''),
    nameSpellings: getSpellings(tokenLists[0]),
    spellings: tokenLists.flatMap(getSpellings),
    // The spaces let one `includes` test for a whole word or for the start of one.
    words: ` ${[...tokens, ...tokens.map(convertNumeral)].join(' ')} `,
  };
}

function getSearchIndex(games) {
  if (!searchIndexes.has(games)) searchIndexes.set(games, games.map(createEntry));
  return searchIndexes.get(games);
}

/** Returns the tests that an entry may pass, from the best kind of match to the worst. */
function createMatchers(tokens) {
  const querySpellings = getSpellings(tokens);
  const [query] = querySpellings;
  const patterns = tokens.map((token) => [` ${token}`, ` ${convertNumeral(token)} `]);
  return [
    ({ spellings }) => querySpellings.some((spelling) => spellings.includes(spelling)),
    ({ nameSpellings }) => nameSpellings.some((spelling) => spelling.startsWith(query)),
    ({ words }) =>
      patterns.every(([prefix, word]) => words.includes(prefix) || words.includes(word)),
    ({ spellings }) =>
      spellings.some((spelling) =>
        query.length >= MIN_SUBSTRING_LENGTH
          ? spelling.includes(query)
          : spelling.startsWith(query),
      ),
    ({ genre }) => query.length >= MIN_GENRE_QUERY_LENGTH && genre.startsWith(query),
  ];
}

/** Returns the games with a rank of 0 or more, lowest first and in list order among equals. */
function sortByRank(games, getRank) {
  const gamesByRank = [];
  for (const entry of getSearchIndex(games)) {
    const rank = getRank(entry);
    if (rank >= 0) (gamesByRank[rank] ??= []).push(entry.game);
  }
  return gamesByRank.flat();
}

/**
 * Finds games by name, alias or genre, best match first. A blank query returns every game.
 *
 * @template {SearchableGame} T
 * @param {T[]} games Indexed once per array, so pass the same array on each keystroke.
 * @param {string} query
 * @returns {T[]}
 */
export function searchGames(games, query) {
  if (query.trim() === '') return games;
  const tokens = tokenize(query);
  if (tokens.length === 0) return [];
  const matchers = createMatchers(tokens);
  return sortByRank(games, (entry) => matchers.findIndex((isMatch) => isMatch(entry)));
}

/** The fewest insertions, deletions, substitutions and transpositions that put `query` in `text`. */
function getSubstringDistance(query, text) {
  let earlierRow = [];
  let previousRow = new Array(text.length + 1).fill(0);
  for (let row = 1; row <= query.length; row += 1) {
    const currentRow = [row];
    for (let column = 1; column <= text.length; column += 1) {
      const isTransposed =
        row > 1 &&
        column > 1 &&
        query[row - 1] === text[column - 2] &&
        query[row - 2] === text[column - 1];
      currentRow[column] = Math.min(
        previousRow[column] + 1,
        currentRow[column - 1] + 1,
        previousRow[column - 1] + (query[row - 1] === text[column - 1] ? 0 : 1),
        isTransposed ? earlierRow[column - 2] + 1 : Infinity,
      );
    }
    [earlierRow, previousRow] = [previousRow, currentRow];
  }
  return Math.min(...previousRow);
}

function findMisspeltGames(games, query) {
  if (query.length < MIN_LENGTH_FOR_ONE_TYPO) return [];
  const maxDistance = query.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const characters = query.split('');
  // Each character that a spelling lacks costs an edit, which rules most spellings out cheaply.
  const isPlausible = (spelling) =>
    spelling.length >= query.length - maxDistance &&
    characters.filter((character) => !spelling.includes(character)).length <= maxDistance;
  return sortByRank(games, ({ spellings }) => {
    const distance = Math.min(
      ...spellings.filter(isPlausible).map((spelling) => getSubstringDistance(query, spelling)),
    );
    return distance <= maxDistance ? distance : -1;
  });
}

/**
 * Returns up to three games that `name` may mean, allowing for a typo.
 *
 * @template {SearchableGame} T
 * @param {T[]} games
 * @param {string} name
 * @returns {T[]}
 */
export function findSimilarGames(games, name) {
  const query = tokenize(name).join('');
  if (query === '') return [];
  const matches = searchGames(games, name);
  const similarGames = matches.length > 0 ? matches : findMisspeltGames(games, query);
  return similarGames.slice(0, MAX_SIMILAR_COUNT);
}
