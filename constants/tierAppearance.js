import { palette } from '../styles/theme';

export const TIER_APPEARANCE = {
  scout: { name: 'Scout', icon: 'compass-outline', color: palette.teal },
  raider: { name: 'Raider', icon: 'sword-cross', color: palette.blue },
  vanguard: { name: 'Vanguard', icon: 'shield-star', color: palette.link },
  overlord: { name: 'Overlord', icon: 'crown', color: palette.orange },
  ascended: { name: 'Ascended', icon: 'star-four-points', color: palette.warning },
};
