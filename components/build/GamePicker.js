import { startTransition, useMemo, useRef, useState } from 'react';

import { useCatalogue } from '../../hooks/useCatalogue';
import { useCustomGames } from '../../hooks/useCustomGames';
import { useDraftActions } from '../../hooks/useDraft';
import { searchGames } from '../../utils/searchGames';
import EmptyState from '../ui/EmptyState';
import AddGameDialog from './AddGameDialog';
import GameGrid from './GameGrid';
import GameSearchBar from './GameSearchBar';
import SelectedGameChips from './SelectedGameChips';
import SimilarGames from './SimilarGames';
import StepHeading from './StepHeading';

export default function GamePicker() {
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

  // The same element on every render, so that new results do not re-render the text field.
  const header = useMemo(
    () => (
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
    ),
    [],
  );

  return (
    <>
      <GameGrid
        games={matches}
        header={header}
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
    </>
  );
}
