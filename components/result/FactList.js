import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import Card from '../ui/Card';
import Typography from '../ui/Typography';

/** A table of `[label, value]` pairs. */
export default function FactList({ facts }) {
  return (
    <Card>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={[layoutStyles.spreadRow, styles.fact]}>
          <Typography variant="caption" tone="secondary">
            {label}
          </Typography>
          <Typography variant="label" style={layoutStyles.shrink}>
            {value}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: 14, paddingVertical: 8 },
});
