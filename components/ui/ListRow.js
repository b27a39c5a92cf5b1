import { StyleSheet, View } from 'react-native';

import { useIsStacked } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii } from '../../styles/theme';
import IconBadge from './IconBadge';
import Touchable from './Touchable';
import Typography from './Typography';

/** A card row: icon, title, detail, and `children` at the end. `onPress` makes it a control. */
export default function ListRow({
  icon,
  iconColor,
  isIconSolid,
  title,
  titleTone,
  detail,
  badge,
  children,
  style,
  ...containerProps
}) {
  const isStacked = useIsStacked();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[layoutStyles.row, styles.row, style]} {...containerProps}>
      {icon && !isStacked && <IconBadge icon={icon} color={iconColor} isSolid={isIconSolid} />}
      <View style={isStacked ? styles.fullWidthText : layoutStyles.fill}>
        <Typography variant="row" tone={titleTone}>
          {title}
        </Typography>
        {detail ? (
          <Typography variant="caption" tone="secondary">
            {detail}
          </Typography>
        ) : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 4,
  },
  badge: { marginTop: 4 },
  fullWidthText: { flexGrow: 1, flexBasis: '70%' },
});
