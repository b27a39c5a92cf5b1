import { memo, useDeferredValue, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useDraftActions, useDraftSelector } from '../../hooks/useDraft';
import { selectGames } from '../../store/draftSelectors';
import { GUTTER, MIN_TOUCH_SIZE } from '../../styles/theme';
import Chip from '../ui/Chip';
import Typography from '../ui/Typography';

const GameChip = memo(function GameChip({ game, onSelectedChange }) {
  return <Chip label={game.name} isRemovable onPress={() => onSelectedChange(game.id, false)} />;
});

/** Keeps its height when empty, so that the grid does not move under the first tap. */
export default function SelectedGameChips() {
  // Mounting a chip is the slowest part of a selection, so the tile's tick paints first.
  const games = useDeferredValue(useDraftSelector(selectGames));
  const { setGameSelected } = useDraftActions();
  const scrollViewRef = useRef(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {games.length === 0 && (
        <Typography variant="overline" tone="tertiary">
          Tap the games you play
        </Typography>
      )}
      {games.map((game) => (
        <GameChip key={game.id} game={game} onSelectedChange={setGameSelected} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GUTTER, marginTop: 4 },
  chips: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
});
