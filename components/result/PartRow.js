import { StyleSheet, View } from 'react-native';

import {
  CATEGORY_APPEARANCE,
  NO_GRAPHICS_CARD,
  NO_LONGER_LISTED,
} from '../../constants/partCategories';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE, palette, radii } from '../../styles/theme';
import { describeKeySpec } from '../../utils/describePart';
import { formatPounds } from '../../utils/formatMoney';
import { openWebPage } from '../../utils/openWebPage';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

/** `part` is null for the graphics card of an integrated build. `buyUrl` is the catalogue's. */
export default function PartRow({ category, part, buyUrl, isUnlisted, onOpenDetails }) {
  const { name: categoryName, icon } = CATEGORY_APPEARANCE[category];
  if (!part) return <ListRow icon={icon} title={NO_GRAPHICS_CARD} detail={categoryName} />;

  const detail = `${categoryName} · ${describeKeySpec(part)}`;
  const price = formatPounds(part.pricePence);
  const priceText = (
    <Typography variant="row" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {price}
    </Typography>
  );

  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`${part.name}, ${detail}${isUnlisted ? `, ${NO_LONGER_LISTED}` : ''}`}
        accessibilityHint="Shows why we chose it"
        icon={icon}
        title={part.name}
        detail={detail}
        badge={isUnlisted && <Badge label={NO_LONGER_LISTED} color={palette.warning} />}
        onPress={onOpenDetails}
        style={[layoutStyles.fill, styles.summary]}
      />
      {buyUrl ? (
        <Touchable
          role="link"
          aria-label={`Buy ${part.name}, ${price}`}
          onPress={() => openWebPage(buyUrl)}
          style={styles.price}
        >
          {priceText}
          <View style={styles.buy}>
            <Typography variant="label" tone="success" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Buy
            </Typography>
            <Icon name="open-in-new" size={13} color={palette.success} />
          </View>
        </Touchable>
      ) : (
        <View style={styles.price}>{priceText}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { paddingRight: 0 },
  price: {
    minWidth: 72,
    paddingLeft: 8,
    paddingRight: 14,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  buy: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
