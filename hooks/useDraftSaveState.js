import { useSelector } from 'react-redux';

import { selectDraft, selectDraftBuild, selectHasEditChanges } from '../store/draftSelectors';
import { isSameInput } from '../utils/isSameInput';
import { useDraftSelector } from './useDraft';
import { useSavedBuild } from './useSavedBuilds';

/**
 * `savedBuildId` names the build that the draft was saved as, while that build has the draft's
 * input. `isUnsaved` is true when replacing the draft would lose answers that no saved build has.
 *
 * @returns {{savedBuildId: string | null, isUnsaved: boolean}}
 */
export function useDraftSaveState() {
  const { savedBuildId, editOrigin, input } = useSelector(selectDraft);
  const hasEditChanges = useSelector(selectHasEditChanges);
  // Saving stores the build's input, in which the recommender has resolved `igpuMode`.
  const resolvedInput = useDraftSelector(selectDraftBuild)?.input ?? input;
  const { data: storedBuild, isPending } = useSavedBuild(editOrigin?.id ?? savedBuildId);

  if (editOrigin) {
    const isOriginCurrent = isPending || storedBuild?.updatedAt === editOrigin.updatedAt;
    return { savedBuildId: null, isUnsaved: hasEditChanges || !isOriginCurrent };
  }
  // Sync can replace or delete the saved build at any time.
  const isSaved = storedBuild
    ? isSameInput(storedBuild.input, resolvedInput)
    : isPending && savedBuildId !== null;
  return { savedBuildId: isSaved ? savedBuildId : null, isUnsaved: !isSaved };
}
