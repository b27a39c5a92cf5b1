import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useRemoveCustomGame } from '../../hooks/useCustomGames';
import { useDraftActions } from '../../hooks/useDraft';
import { useIsStacked } from '../../hooks/useLayoutDensity';
import { GUTTER } from '../../styles/theme';
import { displayToast } from '../../utils/displayToast';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import GameTile, { TILE_MARGIN } from './GameTile';

export default function GameGrid({ games, header, emptyState }) {
  const columnCount = useIsStacked() ? 1 : 2;
  const { setGameSelected } = useDraftActions();
  const { mutate: removeCustomGame } = useRemoveCustomGame();

  const removeGame = useCallback(
    (game) =>
      removeCustomGame(game.id, {
        onSuccess: () => displayToast(`Deleted ${game.name}`),
        onError: displayWriteFailure,
      }),
    [removeCustomGame],
  );

  const renderTile = useCallback(
    ({ item: game }) => (
      <GameTile
        game={game}
        columnCount={columnCount}
        onSelectedChange={setGameSelected}
        onRemove={removeGame}
      />
    ),
    [columnCount, setGameSelected, removeGame],
  );

  return (
    <FlatList
      key={columnCount}
      data={games}
      numColumns={columnCount}
      // Keys by position let a search reuse the mounted tiles instead of creating new ones.
      keyExtractor={(_game, index) => String(index)}
      renderItem={renderTile}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      // A search that widens paints its first rows at once, and one more row in each frame.
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER - TILE_MARGIN, paddingTop: 8 },
  header: { paddingHorizontal: TILE_MARGIN },
});
