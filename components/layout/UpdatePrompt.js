import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../styles/theme';
import { registerServiceWorker } from '../../utils/registerServiceWorker';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

/** Offers a new web release. It stays hidden on the phone, where the store delivers releases. */
export default function UpdatePrompt() {
  const insets = useSafeAreaInsets();
  const [update, setUpdate] = useState(null);

  useEffect(() => registerServiceWorker((applyUpdate) => setUpdate({ applyUpdate })), []);

  if (!update) return null;
  return (
    <View role="banner" style={[styles.banner, { marginTop: insets.top }]}>
      <Notice icon="update" message="A new version of Kitted is ready.">
        <TextButton label="Update now" onPress={update.applyUpdate} />
        <TextButton label="Later" tone="secondary" onPress={() => setUpdate(null)} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
