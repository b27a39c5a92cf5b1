import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH } from '../styles/theme';

const COMPACT_WIDTH = 350;
const STACKED_WIDTH = 280;

function useWidthInTextUnits() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_COLUMN_WIDTH) / fontScale;
}

/** True on a small phone or with enlarged text, where decoration gives way to content. */
export function useIsCompact() {
  return useWidthInTextUnits() < COMPACT_WIDTH;
}

/** True when text is so large that side-by-side content must stack. */
export function useIsStacked() {
  return useWidthInTextUnits() < STACKED_WIDTH;
}
