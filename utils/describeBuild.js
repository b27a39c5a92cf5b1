import { LINK_PREFIXES } from '../constants/links';
import { AFFILIATE_DISCLOSURE, PRICE_NOTE } from '../constants/notices';
import {
  CATEGORY_APPEARANCE,
  NO_GRAPHICS_CARD,
  NO_LONGER_LISTED,
} from '../constants/partCategories';
import { TIER_APPEARANCE } from '../constants/tierAppearance';
import { PART_CATEGORIES } from '../recommender/constants';
import { getOldestPriceDate } from '../recommender/prices';
import { describeSettings, ESTIMATION_METHODS, findGameName, formatFps } from './describeFramerate';
import { formatCalendarDate } from './formatDate';
import { formatPounds } from './formatMoney';
import { encodeShareQuery, SHARE_PATH } from './shareLink';

const MAX_FRESH_PRICE_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** "1440p · 2TB · no streaming" */
export function describeChoices({ resolution, storageTb, streaming }) {
  return `${resolution} · ${storageTb}TB · ${streaming ? 'streaming' : 'no streaming'}`;
}

/** "Prices last updated 25 Sept 2026", by the build's oldest price. */
export function describePriceDate(parts) {
  return `Prices last updated ${formatCalendarDate(getOldestPriceDate(parts))}`;
}

/** Returns whether any part's price was checked more than 14 days ago. */
export function hasOldPrices(parts) {
  return Date.now() - Date.parse(getOldestPriceDate(parts)) > MAX_FRESH_PRICE_AGE_MS;
}

/** Returns the link that opens the build's input at current prices. */
export function createShareUrl({ input, games }) {
  return `${LINK_PREFIXES[0]}${SHARE_PATH.slice(1)}?${encodeShareQuery(input, games)}`;
}

function formatPartLine(category, part, catalogueIndex) {
  const label = CATEGORY_APPEARANCE[category].name;
  if (!part) return `${label}: ${NO_GRAPHICS_CARD}`;
  const link = catalogueIndex?.partsById.get(part.id)?.affiliateUrl ?? NO_LONGER_LISTED;
  return `${label}: ${part.name}, ${formatPounds(part.pricePence)}\n${link}`;
}

function formatFramerateLine({ gameId, fps, estimationMethod, conditions }, games) {
  const line = `${findGameName(games, gameId)}: ${formatFps(fps)}`;
  if (fps === null) return line;
  return `${line} (${ESTIMATION_METHODS[estimationMethod].label}; ${describeSettings(conditions)}; ${conditions.publisher})`;
}

/** Writes a build as plain text for a message. Buy links come from the current catalogue. */
export function formatPartsList(build, catalogueIndex) {
  const { tier, input, parts, games, predictions, totalPence } = build;
  return [
    `My Kitted PC: ${TIER_APPEARANCE[tier].name}, about ${formatPounds(totalPence)}\n${describeChoices(input)}`,
    predictions.map((prediction) => formatFramerateLine(prediction, games)).join('\n'),
    ...PART_CATEGORIES.map((category) => formatPartLine(category, parts[category], catalogueIndex)),
    `${describePriceDate(parts)}. ${PRICE_NOTE}`,
    `Ad from Kitted: ${AFFILIATE_DISCLOSURE}`,
    `Open this build: ${createShareUrl(build)}`,
  ].join('\n\n');
}
