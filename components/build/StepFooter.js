import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE } from '../../styles/theme';
import ActionBar from '../layout/ActionBar';
import Button from '../ui/Button';
import Typography from '../ui/Typography';

/** A step's running summary, announced when it changes, beside the button to the next step. */
function StepFooter({ figure, caption, captionTone = 'secondary', ...buttonProps }) {
  useAnnouncement(`${figure}. ${caption}`);
  return (
    <ActionBar>
      <View role="status" aria-live="polite" collapsable={false} style={layoutStyles.fill}>
        <Typography variant="figure" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {figure}
        </Typography>
        <Typography variant="caption" tone={captionTone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {caption}
        </Typography>
      </View>
      <Button label="Continue" trailingIcon="arrow-right" style={styles.button} {...buttonProps} />
    </ActionBar>
  );
}

export default memo(StepFooter);

const styles = StyleSheet.create({
  button: { minWidth: '43%' },
});
