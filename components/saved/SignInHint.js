import { StyleSheet, View } from 'react-native';

import { useOpenSignIn } from '../../hooks/useOpenSignIn';
import { layoutStyles } from '../../styles/layoutStyles';
import TextButton from '../ui/TextButton';
import Typography from '../ui/Typography';

export default function SignInHint() {
  const openSignIn = useOpenSignIn();
  return (
    <View style={styles.hint}>
      <Typography variant="caption" tone="tertiary" style={layoutStyles.centeredText}>
        Your builds are kept on this device only.
      </Typography>
      <TextButton label="Sign in to sync them" onPress={openSignIn} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', paddingTop: 20 },
});
