/** @import { BuildInput } from '../recommender/types.js' */
/** @import { CatalogueIndex } from '../recommender/indexCatalogue.js' */
import * as v from 'valibot';

import {
  MAX_GAME_COUNT,
  MAX_GAME_NAME_LENGTH,
  MIN_GAME_NAME_LENGTH,
  RESOLUTIONS,
  STORAGE_SIZES_TB,
  TIERS,
} from '../recommender/constants';
import { isIgpuAvailable } from '../recommender/isIgpuAvailable';

export const SHARE_PATH = '/shared';

const MAX_PARAM_LENGTH = 4000;
const INPUT_KEYS = ['games', 'res', 'tb', 'tier', 'case', 'stream', 'igpu'];
// A custom game appears in `games` as one of these keys, whose own parameter holds its name.
const CUSTOM_KEYS = Array.from({ length: MAX_GAME_COUNT }, (_, index) => `custom-${index + 1}`);

const textSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PARAM_LENGTH));
const flagSchema = v.optional(v.literal('1'));
const gameNameSchema = v.pipe(
  textSchema,
  v.check((name) => {
    const codePointCount = [...name.trim()].length;
    return codePointCount >= MIN_GAME_NAME_LENGTH && codePointCount <= MAX_GAME_NAME_LENGTH;
  }),
);
const gameListSchema = v.pipe(
  textSchema,
  v.check((list) => {
    const ids = list.split(',');
    return ids.length <= MAX_GAME_COUNT && new Set(ids).size === ids.length && !ids.includes('');
  }),
);

// Other parameters, such as the tracking ones that messaging apps append, are ignored.
const paramsSchema = v.object({
  games: gameListSchema,
  res: v.picklist(RESOLUTIONS),
  tb: v.picklist(STORAGE_SIZES_TB.map(String)),
  tier: v.picklist(['auto', ...TIERS]),
  case: v.optional(textSchema),
  stream: flagSchema,
  igpu: flagSchema,
  // A link at the end of a sentence is often opened with its punctuation.
  check: v.pipe(
    textSchema,
    v.transform((check) => check.replace(/[.,!?)]+$/, '')),
  ),
  ...Object.fromEntries(CUSTOM_KEYS.map((key) => [key, v.optional(gameNameSchema)])),
});

/**
 * @typedef {object} SharedBuild
 * @property {'ok'} status
 * @property {BuildInput} input Without what was removed, so `gameIds` can be empty.
 * @property {{id: string, name: string}[]} customGames Their ids, which `input.gameIds` also uses,
 *   are valid only within the link: replace them with the device's own before storing anything.
 * @property {string[]} removedGameIds
 * @property {string | null} removedCaseId
 */

function formatQuery(params) {
  const entries = [...INPUT_KEYS, ...CUSTOM_KEYS]
    .filter((key) => params[key] !== undefined)
    .map((key) => [key, params[key]]);
  return new URLSearchParams(entries).toString().replace(/%2C/g, ',');
}

/** 32-bit FNV-1a. It detects accidental damage and is not a signature. */
function computeChecksum(query) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < query.length; index += 1) {
    hash = Math.imul(hash ^ query.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/**
 * Encodes a build's input as the query string of a link to `SHARE_PATH`, without the `?`.
 *
 * @param {BuildInput} input
 * @param {{id: string, name: string, isCustom: boolean}[]} games Must include the input's custom games.
 * @returns {string}
 */
export function encodeShareQuery(input, games) {
  const customGames = games.filter((game) => game.isCustom && input.gameIds.includes(game.id));
  const keysByGameId = new Map(customGames.map((game, index) => [game.id, CUSTOM_KEYS[index]]));
  const query = formatQuery({
    games: input.gameIds.map((id) => keysByGameId.get(id) ?? id).join(','),
    res: input.resolution,
    tb: String(input.storageTb),
    tier: input.tierChoice,
    case: input.caseId ?? undefined,
    stream: input.streaming ? '1' : undefined,
    igpu: input.igpuMode ? '1' : undefined,
    ...Object.fromEntries(customGames.map((game) => [keysByGameId.get(game.id), game.name])),
  });
  return `${query}&check=${computeChecksum(query)}`;
}

/**
 * Decodes the route parameters of a shared link against the current catalogue.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {unknown} routeParams
 * @returns {SharedBuild | {status: 'damaged'}}
 */
export function decodeShareParams(catalogueIndex, routeParams) {
  const { success, output: params } = v.safeParse(paramsSchema, routeParams, {
    abortPipeEarly: true,
  });
  if (!success || params.check !== computeChecksum(formatQuery(params))) {
    return { status: 'damaged' };
  }

  const gameIds = params.games.split(',');
  const isCustom = (id) => CUSTOM_KEYS.includes(id) && params[id] !== undefined;
  const isKnown = (id) => isCustom(id) || catalogueIndex.gamesById.has(id);
  const removedGameIds = gameIds.filter((id) => !isKnown(id));
  const isCaseListed = catalogueIndex.curatedCases.some((part) => part.id === params.case);
  const removedCaseId = isCaseListed ? null : (params.case ?? null);

  const input = {
    gameIds: gameIds.filter(isKnown),
    resolution: params.res,
    streaming: params.stream === '1',
    storageTb: Number(params.tb),
    caseId: isCaseListed ? params.case : null,
    tierChoice: params.tier,
  };
  return {
    status: 'ok',
    input: { ...input, igpuMode: params.igpu === '1' && isIgpuAvailable(catalogueIndex, input) },
    customGames: gameIds.filter(isCustom).map((id) => ({ id, name: params[id].trim() })),
    removedGameIds,
    removedCaseId,
  };
}
