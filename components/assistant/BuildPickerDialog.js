import { FlatList, StyleSheet } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import Dialog from '../ui/Dialog';
import PressableCard from '../ui/PressableCard';
import RadioMark from '../ui/RadioMark';
import BuildIdentity from './BuildIdentity';

export default function BuildPickerDialog({ options, selectedId, onSelect, onClose }) {
  function renderOption({ item: option }) {
    const isSelected = option.id === selectedId;
    return (
      <PressableCard
        isSelected={isSelected}
        onPress={() => onSelect(option.id)}
        style={[layoutStyles.row, styles.option]}
      >
        <BuildIdentity summary={option} />
        <RadioMark isSelected={isSelected} />
      </PressableCard>
    );
  }

  return (
    <Dialog
      title="Choose a build"
      onClose={onClose}
      list={
        <FlatList
          role="radiogroup"
          aria-label="Builds"
          data={options}
          renderItem={renderOption}
          windowSize={5}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: 12 },
  content: { paddingHorizontal: 14, paddingVertical: 4, gap: 8 },
  option: { gap: 8, paddingVertical: 8, paddingLeft: 8 },
});
