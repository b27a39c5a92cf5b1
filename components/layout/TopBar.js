import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, palette } from '../../styles/theme';
import BrandMark from '../artwork/BrandMark';
import IconButton from '../ui/IconButton';
import Typography from '../ui/Typography';

const GRADIENT = [palette.headerTop, palette.background];

/** With `onBack`, a back arrow and a centred title; without it, the brand mark and the title. */
export default function TopBar({ title, onBack, accessory, progress }) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={GRADIENT} style={{ paddingTop: insets.top + 8 }}>
      <View style={styles.bar}>
        {onBack ? (
          <View style={styles.side}>
            <IconButton icon="arrow-left" label="Back" onPress={onBack} style={styles.back} />
          </View>
        ) : (
          <BrandMark size={30} />
        )}
        <Typography
          variant={onBack ? 'section' : 'figure'}
          headingLevel={1}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.title, onBack && styles.centeredTitle]}
        >
          {title}
        </Typography>
        <View style={[styles.side, styles.accessory]}>{accessory}</View>
      </View>
      {progress}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + 6,
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  side: { minWidth: MIN_TOUCH_SIZE },
  back: { marginLeft: -10 },
  title: { flex: 1 },
  centeredTitle: { textAlign: 'center', fontSize: 18 },
  accessory: { alignItems: 'flex-end' },
});
