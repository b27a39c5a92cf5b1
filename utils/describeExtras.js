import { getMissingFanCount, suggestMonitor } from '../recommender/extras';
import { findGameName, formatFps } from './describeFramerate';
import { formatCount } from './formatText';

// Televisions that refresh faster than this, or that are not 4K, are rare.
const MAX_TV_REFRESH_RATE_HZ = 120;

function describeMonitor({ input, predictions, games }) {
  const { resolution, refreshRateHz, gameId, fps } = suggestMonitor(input.resolution, predictions);
  const isTvSuitable = resolution === '4K' && refreshRateHz <= MAX_TV_REFRESH_RATE_HZ;
  const screen = isTvSuitable ? 'monitor or TV' : 'monitor';
  if (refreshRateHz === null) {
    return {
      title: `A ${resolution} ${screen}`,
      detail: 'Without framerates for your games, we can’t suggest a refresh rate.',
    };
  }
  return {
    title: `A ${resolution} ${refreshRateHz} Hz ${screen}`,
    detail: `Hz is how many frames a screen shows each second. ${findGameName(games, gameId)} reaches ${formatFps(fps)}.`,
  };
}

/** Lists what a build needs beyond its parts. We hold no prices for these. */
export function listExtras(build) {
  const casePart = build.parts.case;
  const missingFanCount = getMissingFanCount(casePart);
  return [
    { icon: 'monitor', ...describeMonitor(build) },
    {
      icon: 'microsoft-windows',
      title: 'Windows 11',
      detail: 'A licence, and a USB stick of 8 GB or more to install it from.',
    },
    { icon: 'keyboard', title: 'Keyboard and mouse', detail: 'Any USB pair will get you started.' },
    missingFanCount > 0 && {
      icon: 'fan',
      title: formatCount(missingFanCount, 'extra case fan'),
      detail: `This case comes with ${casePart.specs.fanCount || 'none'}. Its manual shows which sizes fit.`,
    },
    {
      icon: 'truck-delivery',
      title: 'Delivery',
      detail: 'The retailer adds any charge at checkout.',
    },
    {
      icon: 'screwdriver',
      title: 'Assembly',
      detail: 'A cross-head screwdriver and an afternoon, or a local shop’s fee.',
    },
  ].filter(Boolean);
}

/** Lists the steps of the first start that depend on the build's parts. */
export function listFirstStartSteps({ parts: { gpu, ram } }) {
  return [
    gpu?.specs.pcie16pinCount > 0 &&
      'Push the graphics card’s 16-pin power cable in until it clicks, with no gap showing.',
    gpu
      ? 'Plug the monitor cable into the graphics card, not the motherboard.'
      : 'Plug the monitor cable into the motherboard, because this PC has no graphics card.',
    'Switch on and wait. The first start can show a black screen for a few minutes while it tests the memory.',
    `Press Delete to open the BIOS settings, and turn on the memory’s EXPO (or XMP) profile so it runs at ${ram.specs.memoryType}-${ram.specs.speedMts}.`,
    'Start from the Windows USB stick and install Windows, then the latest graphics driver.',
  ].filter(Boolean);
}
