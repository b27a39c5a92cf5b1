import { useNavigation } from '@react-navigation/native';

import { useDraftSelector } from '../../hooks/useDraft';
import { selectGames } from '../../store/draftSelectors';
import ScreenFrame from '../layout/ScreenFrame';
import EmptyState from '../ui/EmptyState';

/** Renders a later step only when the draft has a game, which a typed address does not ensure. */
export default function GamesGate({ children }) {
  const navigation = useNavigation();
  const hasGames = useDraftSelector(selectGames).length > 0;

  if (hasGames) return children;
  return (
    <ScreenFrame title="Kitted">
      <EmptyState
        icon="controller"
        title="Pick a game first"
        message="We need at least one game to recommend a PC."
        actionLabel="Pick games"
        onAction={() => navigation.popTo('Games')}
      />
    </ScreenFrame>
  );
}
