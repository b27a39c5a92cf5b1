import { StyleSheet, View } from 'react-native';

import { useIsStacked } from '../../hooks/useLayoutDensity';
import { getNeighbouringTiers } from '../../recommender/getNeighbouringTiers';
import { layoutStyles } from '../../styles/layoutStyles';
import { describeSlowerAtHigherPrice } from '../../utils/describeFramerate';
import Section from '../ui/Section';
import TextButton from '../ui/TextButton';
import Typography from '../ui/Typography';
import NeighbouringTierCard from './NeighbouringTierCard';

export default function NeighbouringTiersSection({ catalogueIndex, build, onCompare }) {
  const isStacked = useIsStacked();
  const { below, above } = getNeighbouringTiers(catalogueIndex, build.input);
  const neighbours = [below, above].filter(Boolean);
  const notes = neighbours
    .map(({ difference }) => difference && describeSlowerAtHigherPrice(difference, build.games))
    .filter(Boolean);

  return (
    <Section
      title="Spend less, or more"
      action={<TextButton label="Compare tiers" onPress={onCompare} />}
    >
      <View style={[layoutStyles.stack, !isStacked && styles.columns]}>
        {neighbours.map((neighbour) => (
          <View key={neighbour.tier} style={!isStacked && layoutStyles.fill}>
            <NeighbouringTierCard neighbour={neighbour} games={build.games} onPress={onCompare} />
          </View>
        ))}
      </View>
      {notes.length > 0 && (
        <Typography variant="caption" tone="tertiary">
          {[...new Set(notes)].join(' ')}
        </Typography>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});
