import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useLayoutDensity';
import { MAX_GAME_NAME_LENGTH } from '../../recommender/constants';
import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import TextField from '../ui/TextField';

/** Holds the typed text itself, so that a keystroke paints before the grid is filtered. */
export default function GameSearchBar({ onQueryChange, onAddGame, ref }) {
  const [text, setText] = useState('');
  const isCompact = useIsCompact();

  function changeText(nextText) {
    setText(nextText);
    onQueryChange(nextText);
  }

  useImperativeHandle(ref, () => ({ clearText: () => changeText('') }));

  return (
    <View style={[layoutStyles.row, styles.bar]}>
      <View style={[layoutStyles.fill, styles.search]}>
        <TextField
          label="Search games"
          isLabelHidden
          icon="magnify"
          placeholder="Search games"
          value={text}
          maxLength={2 * MAX_GAME_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={changeText}
          contentStyle={text !== '' && styles.contentBesideClear}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color={palette.tertiary}
            onPress={() => changeText('')}
            style={styles.clear}
          />
        )}
      </View>
      <Button
        variant="secondary"
        icon="plus"
        label={isCompact ? 'Add' : 'Add a game'}
        aria-label="Add a game"
        onPress={onAddGame}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, marginTop: 12 },
  search: { justifyContent: 'center' },
  contentBesideClear: { marginRight: 26 },
  clear: { position: 'absolute', right: 0 },
});
