import { StyleSheet } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { palette } from '../../styles/theme';
import { summariseFramerates } from '../../utils/describeFramerate';
import { formatPounds } from '../../utils/formatMoney';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

/** The offer under a greyed-out case: the highest tier that fits it. */
export default function CaseAlternative({ alternative, games, resolution, onSelect }) {
  const { name, icon, color } = TIER_APPEARANCE[alternative.tier];
  const framerates = summariseFramerates(alternative.predictions, games, resolution);
  const title = `Switch to ${name}, ${formatPounds(alternative.totalPence)}`;
  const detail = `The highest tier that fits this case${framerates ? `: ${framerates}` : ''}`;

  return (
    <ListRow
      aria-label={`${title}. ${detail}`}
      icon={icon}
      iconColor={color}
      title={title}
      titleTone="link"
      detail={detail}
      onPress={onSelect}
      style={styles.offer}
    >
      <Icon name="chevron-right" color={palette.link} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  offer: {
    backgroundColor: palette.raised,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: palette.border,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
