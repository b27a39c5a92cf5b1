import { useAddCustomGame } from '../../hooks/useCustomGames';
import { MAX_GAME_NAME_LENGTH, MIN_GAME_NAME_LENGTH } from '../../recommender/constants';
import NameDialog from '../ui/NameDialog';
import SimilarGames from './SimilarGames';

const NAME_LIMITS = { minLength: MIN_GAME_NAME_LENGTH, maxLength: MAX_GAME_NAME_LENGTH };

export default function AddGameDialog({ games, initialName, onSelect, onClose }) {
  const addCustomGame = useAddCustomGame();

  // A custom copy of a listed game would hide that game's framerates.
  async function addGame(name) {
    const listedGame = games.find((game) => game.name.toLowerCase() === name.toLowerCase());
    onSelect(listedGame ?? (await addCustomGame.mutateAsync({ name })));
  }

  function selectSimilarGame(game) {
    onSelect(game);
    onClose();
  }

  return (
    <NameDialog
      title="Add a game"
      label="Game name"
      hint="It joins your build, but we won’t have a framerate for it."
      initialName={initialName}
      limits={NAME_LIMITS}
      confirmLabel="Add game"
      renderSuggestions={(text) => (
        <SimilarGames games={games} name={text} onSelect={selectSimilarGame} />
      )}
      onSubmit={addGame}
      onClose={onClose}
    />
  );
}
