import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { listFirstStartSteps } from '../../utils/describeExtras';
import Card from '../ui/Card';
import Section from '../ui/Section';
import Typography from '../ui/Typography';

export default function FirstStartSection({ build }) {
  return (
    <Section title="When you first switch on">
      <Card>
        {listFirstStartSteps(build).map((step, index) => (
          <View key={step} accessible style={[layoutStyles.row, layoutStyles.cardPadding]}>
            <Typography variant="figure" tone="orange" style={styles.number}>
              {index + 1}
            </Typography>
            <Typography tone="secondary" style={layoutStyles.fill}>
              {step}
            </Typography>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 24, textAlign: 'center' },
});
