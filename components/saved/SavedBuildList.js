import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { GUTTER } from '../../styles/theme';
import ConflictNotice from './ConflictNotice';
import NoSavedBuilds from './NoSavedBuilds';
import SavedBuildCard from './SavedBuildCard';
import SignInHint from './SignInHint';
import SyncProblemNotice from './SyncProblemNotice';
import UploadOffer from './UploadOffer';

const ROW_GAP = 12;

export default function SavedBuildList({ builds, conflicts }) {
  const navigation = useNavigation();
  const hasAccount = useSession().status !== 'signed_out';

  const openBuild = useCallback(
    (buildId) => navigation.navigate('SavedBuild', { buildId }),
    [navigation],
  );
  const renderBuild = useCallback(
    ({ item: build }) => (
      <View style={styles.row}>
        <SavedBuildCard build={build} hasAccount={hasAccount} onOpen={openBuild} />
      </View>
    ),
    [hasAccount, openBuild],
  );

  return (
    <FlatList
      data={builds}
      renderItem={renderBuild}
      ListHeaderComponent={
        <>
          <SyncProblemNotice />
          <UploadOffer />
          {conflicts.map((conflict) => (
            <ConflictNotice key={conflict.id} conflict={conflict} />
          ))}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={NoSavedBuilds}
      ListFooterComponent={!hasAccount && builds.length > 0 ? SignInHint : null}
      initialNumToRender={7}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER, paddingTop: 0 },
  header: { gap: ROW_GAP },
  // Spacing inside the row is part of the height that the list measures; a `gap` is not.
  row: { paddingTop: ROW_GAP },
});
