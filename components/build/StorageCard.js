import { StyleSheet, View } from 'react-native';

import { STORAGE_SIZES_TB } from '../../recommender/constants';
import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import { formatPounds } from '../../utils/formatMoney';
import IconBadge from '../ui/IconBadge';
import PressableCard from '../ui/PressableCard';
import RadioMark from '../ui/RadioMark';
import Typography from '../ui/Typography';

export const BIG_GAME_GB = 100;
const SYSTEM_GB = 200;
const BLOCKS_PER_TB = 2;
const BLOCK_INDEXES = [...Array(Math.max(...STORAGE_SIZES_TB) * BLOCKS_PER_TB).keys()];

/** `drive` is undefined when the tier has no build of this size. */
export default function StorageCard({ sizeTb, drive, isSelected, onSelect }) {
  const capacity = `About ${Math.floor((sizeTb * 1000 - SYSTEM_GB) / BIG_GAME_GB)} big games`;
  const price = drive ? formatPounds(drive.pricePence) : 'Unavailable';

  return (
    <PressableCard
      aria-label={`${sizeTb}TB, ${capacity}, ${price}`}
      isSelected={isSelected}
      onPress={onSelect}
      style={styles.card}
    >
      <View style={[layoutStyles.row, styles.summary]}>
        <IconBadge icon="harddisk" color={palette.teal} size={42} />
        <View style={styles.size}>
          <Typography variant="title">{sizeTb}TB</Typography>
          <Typography variant="caption" tone="secondary">
            {capacity}
          </Typography>
        </View>
        <Typography variant="section">{price}</Typography>
        <RadioMark isSelected={isSelected} />
      </View>
      <View style={styles.blocks}>
        {BLOCK_INDEXES.map((index) => (
          <View
            key={index}
            style={[styles.block, index < sizeTb * BLOCKS_PER_TB && styles.filledBlock]}
          />
        ))}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { flexWrap: 'wrap', gap: 10 },
  size: { flexGrow: 1 },
  blocks: { flexDirection: 'row', gap: 3 },
  block: { flex: 1, height: 16, borderRadius: 4, backgroundColor: palette.track },
  filledBlock: { backgroundColor: palette.teal },
});
