import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { NO_BENCHMARK_DATA } from '../../constants/notices';
import { selectIsGameSelected } from '../../store/draftSelectors';
import { applyOpacity, palette, radii } from '../../styles/theme';
import { getGameArtwork } from '../../utils/getGameArtwork';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

export const TILE_MARGIN = 6;

function getCaption(game) {
  if (game.isCustom) return 'Added by you';
  return game.hasBenchmarks ? game.genre : NO_BENCHMARK_DATA;
}

// Each tile subscribes to its own selection, so that a tap leaves the other tiles alone.
function GameTile({ game, columnCount, onSelectedChange, onRemove }) {
  const isSelected = useSelector((state) => selectIsGameSelected(state, game.id));
  const { icon, color } = getGameArtwork(game);
  const caption = getCaption(game);

  return (
    <View style={[styles.cell, columnCount === 1 && styles.fullWidthCell]}>
      <Touchable
        role="checkbox"
        aria-label={`${game.name}, ${caption}`}
        aria-checked={isSelected}
        onPress={() => onSelectedChange(game.id, !isSelected)}
        style={[
          styles.tile,
          { borderColor: isSelected ? palette.text : applyOpacity(color, 0.45) },
        ]}
      >
        <LinearGradient
          colors={[color, applyOpacity(color, 0.12)]}
          start={{ x: 0.25, y: 0 }}
          end={{ x: 0.6, y: 0.9 }}
          style={StyleSheet.absoluteFill}
        />
        <Icon name={icon} size={92} style={styles.artwork} />
        <View style={[styles.check, isSelected && styles.selectedCheck]}>
          {isSelected && <Icon name="check-bold" size={15} color={palette.buttonEnd} />}
        </View>
        <Typography variant="row" numberOfLines={3} style={styles.name}>
          {game.name}
        </Typography>
        <Typography variant="caption" tone="secondary">
          {caption}
        </Typography>
      </Touchable>
      {game.isCustom && (
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${game.name}`}
          size={20}
          onPress={() => onRemove(game)}
          style={styles.remove}
        />
      )}
    </View>
  );
}

export default memo(GameTile);

const styles = StyleSheet.create({
  cell: { width: '50%', padding: TILE_MARGIN },
  fullWidthCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    minHeight: 112,
    padding: 10,
    paddingBottom: 8,
    borderWidth: 2,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.backdrop,
  },
  artwork: {
    position: 'absolute',
    top: -6,
    right: -8,
    opacity: 0.2,
    transform: [{ rotate: '-12deg' }],
  },
  check: {
    marginBottom: 'auto',
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: applyOpacity(palette.text, 0.7),
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCheck: { backgroundColor: palette.text, borderColor: palette.text },
  name: { marginTop: 8 },
  remove: { position: 'absolute', top: TILE_MARGIN + 2, right: TILE_MARGIN + 2 },
});
