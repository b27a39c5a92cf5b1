import { Platform, StyleSheet, Text } from 'react-native';

import Typography from '../ui/Typography';

/** "~112 fps" with the number prominent. */
export default function FpsFigure({ fps, variant }) {
  return (
    <Typography variant={variant}>
      <Text style={styles.tilde}>~</Text>
      {fps}{' '}
      <Typography variant="label" tone="secondary">
        fps
      </Typography>
    </Typography>
  );
}

const styles = StyleSheet.create({
  // Saira's tilde is so flat that it reads as a minus sign.
  tilde: { fontFamily: Platform.select({ android: 'sans-serif', default: 'System' }) },
});
