import { TIER_APPEARANCE } from '../constants/tierAppearance';
import { PART_CATEGORIES } from '../recommender/constants';
import { formatPounds } from './formatMoney';

/**
 * @typedef {object} BuildConfiguration The PC that a chat message is about.
 * @property {string} key equal for the same parts at the same resolution, whatever their prices
 * @property {import('../recommender/types').Tier} tier
 * @property {import('../recommender/types').Resolution} resolution
 * @property {number} totalPence
 */

/** Returns the `BuildConfiguration` of a BuildContent or a BuildSummary. */
export function getConfiguration({ tier, input: { resolution }, parts, totalPence }) {
  const key = [resolution, ...PART_CATEGORIES.map((category) => parts[category]?.id)].join();
  return { key, tier, resolution, totalPence };
}

/** Returns the messages that are about the same PC as `configuration`. */
export function filterByConfiguration(messages, configuration) {
  return messages.filter((message) => message.configuration.key === configuration.key);
}

/** "Vanguard · 1440p · £2,201" */
export function describeConfiguration({ tier, resolution, totalPence }) {
  return `${TIER_APPEARANCE[tier].name} · ${resolution} · ${formatPounds(totalPence)}`;
}
