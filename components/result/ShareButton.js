import { useState } from 'react';
import { StyleSheet } from 'react-native';

import IconButton from '../ui/IconButton';
import ShareDialog from './ShareDialog';

export default function ShareButton({ build }) {
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant"
        label="Share"
        size={22}
        onPress={() => setIsSharing(true)}
        style={styles.button}
      />
      {isSharing && <ShareDialog build={build} onClose={() => setIsSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -10 },
});
