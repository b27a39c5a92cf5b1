import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, palette, radii } from '../../styles/theme';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

/** An icon above its label, sharing a row equally with its siblings. */
export default function ToolbarButton({ icon, label, tone = 'text', ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} color={palette[tone]} />
      <Typography variant="label" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 9, borderRadius: radii.card },
});
