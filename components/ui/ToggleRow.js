import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { palette } from '../../styles/theme';
import ListRow from './ListRow';

const TRACK_COLORS = { true: palette.selection, false: palette.strongBorder };

/** A row that is one switch, so that the whole row is its touch target. */
export default function ToggleRow({ isOn, onChange, title, detail, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={`${title}. ${detail}`}
      aria-checked={isOn}
      title={title}
      detail={detail}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    >
      <View aria-hidden inert style={styles.switchContainer}>
        <Switch
          value={isOn}
          color={palette.text}
          thumbColor={isOn ? palette.text : palette.secondary}
          trackColor={TRACK_COLORS}
          ios_backgroundColor={TRACK_COLORS.false}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  switchContainer: { pointerEvents: 'none' },
});
