import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { palette } from '../styles/theme';

const FALLBACK_ICON = 'controller';

/** Returns a game's icon and colour, with fallbacks for custom games and unknown icon names. */
export function getGameArtwork({ icon, color }) {
  return {
    icon: icon in MaterialCommunityIcons.glyphMap ? icon : FALLBACK_ICON,
    color: color ?? palette.buttonEnd,
  };
}
