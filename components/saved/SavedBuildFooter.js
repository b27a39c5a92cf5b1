import { useCatalogue } from '../../hooks/useCatalogue';
import { layoutStyles } from '../../styles/layoutStyles';
import ReplaceDraftButton from '../build/ReplaceDraftButton';
import ActionBar from '../layout/ActionBar';
import AskAssistantButton from '../result/AskAssistantButton';

export default function SavedBuildFooter({ build }) {
  const { id, name, updatedAt, input, games } = build;
  const { catalogueIndex } = useCatalogue();
  return (
    <ActionBar>
      <AskAssistantButton buildId={id} />
      <ReplaceDraftButton
        icon="pencil"
        label="Edit"
        // Without a catalogue, every game of the build would become a custom game.
        isDisabled={!catalogueIndex}
        replacement={{ input, games, editOrigin: { id, name, updatedAt } }}
        style={layoutStyles.fill}
      />
    </ActionBar>
  );
}
