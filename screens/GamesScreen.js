import { startTransition, useMemo, useRef, useState } from 'react';

import AddGameDialog from '../components/build/AddGameDialog';
import GameGrid from '../components/build/GameGrid';
import GameSearchBar from '../components/build/GameSearchBar';
import GamesFooter from '../components/build/GamesFooter';
import SelectedGameChips from '../components/build/SelectedGameChips';
import SimilarGames from '../components/build/SimilarGames';
import StepFrame from '../components/build/StepFrame';
import StepHeading from '../components/build/StepHeading';
import EmptyState from '../components/ui/EmptyState';
import { useCatalogue } from '../hooks/useCatalogue';
import { useCustomGames } from '../hooks/useCustomGames';
import { useDraftActions } from '../hooks/useDraft';
import { searchGames } from '../utils/searchGames';

export default function GamesScreen({ navigation }) {
  const { catalogueIndex } = useCatalogue();
  const customGames = useCustomGames();
  const { setGameSelected } = useDraftActions();
  const [query, setQuery] = useState('');
  const searchBarRef = useRef(null);
  const [isAdding, setIsAdding] = useState(false);

  const games = useMemo(
    () => [...customGames, ...catalogueIndex.games],
    [customGames, catalogueIndex],
  );
  const matches = useMemo(() => searchGames(games, query), [games, query]);
  const selectGame = (game) => setGameSelected(game.id, true);

  // The new game may not match the search, which would hide its tile.
  function selectAddedGame(game) {
    selectGame(game);
    searchBarRef.current.clearText();
  }

  return (
    <StepFrame
      title="Kitted"
      footer={<GamesFooter onContinue={() => navigation.navigate('Targets')} />}
    >
      <GameGrid
        games={matches}
        header={
          <>
            <StepHeading
              title="What do you want to play?"
              subtitle="Pick your games. We’ll pick the parts."
            />
            <GameSearchBar
              ref={searchBarRef}
              onQueryChange={(text) => startTransition(() => setQuery(text.trim()))}
              onAddGame={() => setIsAdding(true)}
            />
            <SelectedGameChips />
          </>
        }
        emptyState={
          <EmptyState
            artwork={false}
            title="No match"
            message="Check the spelling. If we don’t list it, you can still add it to your build."
            actionLabel={`Add “${query}”`}
            onAction={() => setIsAdding(true)}
          >
            <SimilarGames games={games} name={query} onSelect={selectGame} />
          </EmptyState>
        }
      />
      {isAdding && (
        <AddGameDialog
          games={games}
          initialName={query}
          onSelect={selectAddedGame}
          onClose={() => setIsAdding(false)}
        />
      )}
    </StepFrame>
  );
}
