import { useSelector } from 'react-redux';

import { selectDraft } from '../store/draftSelectors';
import { useSavedBuild } from './useSavedBuilds';

/** Returns the id of the saved build that holds the draft's input, or null if there is none. */
export function useDraftSavedBuildId() {
  const savedBuildId = useSelector((state) => selectDraft(state).savedBuildId);
  // The data is undefined while loading, and null once the build has been deleted.
  return useSavedBuild(savedBuildId).data === null ? null : savedBuildId;
}
