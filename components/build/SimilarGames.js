import { View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { findSimilarGames } from '../../utils/searchGames';
import Chip from '../ui/Chip';
import Typography from '../ui/Typography';

/** Offers the listed games that `name` may mean. */
export default function SimilarGames({ games, name, onSelect }) {
  const similarGames = findSimilarGames(games, name);
  if (similarGames.length === 0) return null;
  return (
    <View>
      <Typography variant="label" tone="secondary">
        Did you mean
      </Typography>
      <View style={[layoutStyles.wrappingRow, { rowGap: 0 }]}>
        {similarGames.map((game) => (
          <Chip key={game.id} label={game.name} onPress={() => onSelect(game)} />
        ))}
      </View>
    </View>
  );
}
