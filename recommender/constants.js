/** From the cheapest to the dearest. */
export const TIERS = ['scout', 'raider', 'vanguard', 'overlord', 'ascended'];

/** From the lowest to the highest. */
export const RESOLUTIONS = ['1080p', '1440p', '4K'];

export const STORAGE_SIZES_TB = [2, 4, 8];

/** In display order. */
export const PART_CATEGORIES = [
  'cpu',
  'gpu',
  'motherboard',
  'ram',
  'psu',
  'case',
  'cooler',
  'storage',
];

/** The categories for which a tier lists candidates. The user picks the case. */
export const CANDIDATE_CATEGORIES = PART_CATEGORIES.filter((category) => category !== 'case');

export const MAX_GAME_COUNT = 30;

/** Lengths of a custom game's name, in code points. */
export const MIN_GAME_NAME_LENGTH = 2;
export const MAX_GAME_NAME_LENGTH = 60;
