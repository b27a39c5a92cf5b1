import { StyleSheet, View } from 'react-native';

import { useUploadGuestBuild } from '../../hooks/useGuestUpload';
import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import Badge from '../ui/Badge';
import TextButton from '../ui/TextButton';

/** A card row that offers to give one guest build to the current account. */
export default function UploadRow({ build }) {
  const upload = useUploadGuestBuild();
  return (
    <View style={[layoutStyles.spreadRow, styles.row]}>
      <View style={layoutStyles.shrink}>
        <Badge label="Only on this device" icon="cellphone" color={palette.secondary} />
      </View>
      <TextButton
        label="Upload"
        aria-label={`Upload ${build.name}`}
        trailingIcon="cloud-upload"
        disabled={upload.isPending}
        onPress={() => upload.mutate(build.id, { onError: displayWriteFailure })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
});
