import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BUILD_STEPS } from '../../constants/buildSteps';
import { useHasDraftWriteFailed } from '../../hooks/useHasDraftWriteFailed';
import { GUTTER, MAX_BAR_FONT_SCALE, palette } from '../../styles/theme';
import ScreenFrame from '../layout/ScreenFrame';
import Notice from '../ui/Notice';
import Typography from '../ui/Typography';

function getSegmentColor(index, stepIndex) {
  if (index < stepIndex) return palette.orange;
  return index === stepIndex ? palette.selection : palette.track;
}

/** The frame of one of the four questions, with its position among them. */
export default function StepFrame({ title, footer, children }) {
  const navigation = useNavigation();
  const stepIndex = BUILD_STEPS.indexOf(useRoute().name);
  const hasWriteFailed = useHasDraftWriteFailed();

  return (
    <ScreenFrame
      title={title}
      onBack={stepIndex > 0 ? navigation.goBack : undefined}
      accessory={
        <Typography variant="label" tone="tertiary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {stepIndex + 1} of {BUILD_STEPS.length}
        </Typography>
      }
      progress={
        <View aria-hidden style={styles.progress}>
          {BUILD_STEPS.map((step, index) => (
            <View
              key={step}
              style={[styles.segment, { backgroundColor: getSegmentColor(index, stepIndex) }]}
            />
          ))}
        </View>
      }
      footer={footer}
    >
      {hasWriteFailed && (
        <Notice
          tone="warning"
          message="We can’t store your choices on this device, so they’ll be lost if Kitted closes. Free up some space."
          style={styles.notice}
        />
      )}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 5, paddingHorizontal: GUTTER, paddingVertical: 6 },
  segment: { flex: 1, height: 5, borderRadius: 3 },
  notice: { marginHorizontal: GUTTER, marginVertical: 6 },
});
