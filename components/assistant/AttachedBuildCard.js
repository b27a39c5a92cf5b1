import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { GUTTER } from '../../styles/theme';
import Card from '../ui/Card';
import TextButton from '../ui/TextButton';
import BuildIdentity from './BuildIdentity';
import BuildPickerDialog from './BuildPickerDialog';

export default function AttachedBuildCard({ attachment, options, onChange }) {
  const [isPicking, setIsPicking] = useState(false);

  function selectBuild(buildId) {
    setIsPicking(false);
    onChange(buildId);
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={[layoutStyles.row, styles.content]}>
          <BuildIdentity summary={attachment} />
          <TextButton label="Change" aria-label="Change build" onPress={() => setIsPicking(true)} />
        </View>
      </Card>
      {isPicking && (
        <BuildPickerDialog
          options={options}
          selectedId={attachment.id}
          onSelect={selectBuild}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 8, marginBottom: 4 },
  content: { gap: 8, paddingVertical: 8, paddingLeft: 8, paddingRight: 14 },
});
