import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import { describeConfiguration } from '../../utils/buildConfiguration';
import Typography from '../ui/Typography';

/** Separates two `BuildConfiguration` values in a thread. Renders nothing for the same PC. */
export default function BuildChangeDivider({ previous, next }) {
  if (!previous || previous.key === next.key) return null;
  return (
    <View style={styles.divider}>
      <Typography variant="label" tone="secondary" style={layoutStyles.centeredText}>
        {`Build changed to ${describeConfiguration(next)}`}
      </Typography>
      <Typography variant="caption" tone="tertiary" style={layoutStyles.centeredText}>
        {`The messages above are about ${describeConfiguration(previous)}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    gap: 2,
    marginBottom: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.strongBorder,
  },
});
