import { useDraftSelector } from '../../hooks/useDraft';
import { MAX_GAME_COUNT } from '../../recommender/constants';
import { selectGames } from '../../store/draftSelectors';
import { formatCount } from '../../utils/formatText';
import StepFooter from './StepFooter';

function getCaption(gameCount) {
  if (gameCount === 0) return 'Pick at least one';
  return gameCount < MAX_GAME_COUNT ? 'Next: your screen' : 'That’s the limit';
}

export default function GamesFooter({ onContinue }) {
  const gameCount = useDraftSelector(selectGames).length;
  return (
    <StepFooter
      figure={gameCount === 0 ? 'No games' : formatCount(gameCount, 'game')}
      caption={getCaption(gameCount)}
      isDisabled={gameCount === 0}
      onPress={onContinue}
    />
  );
}
