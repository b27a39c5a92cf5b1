import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectDraft, selectDraftBuild } from '../store/draftSelectors';
import { useDraftSelector } from './useDraft';
import { useDraftSaveState } from './useDraftSaveState';
import { useSavedBuild, useSavedBuilds } from './useSavedBuilds';

function getDraftName(editOrigin, isUnsaved) {
  if (!editOrigin) return 'Unsaved build';
  return isUnsaved ? `Unsaved changes to ${editOrigin.name}` : `Editing ${editOrigin.name}`;
}

/** Returns the draft's content with a summary's fields, or null if it is unfinished or saved. */
function useUnsavedBuild() {
  const { id, input, editOrigin } = useSelector(selectDraft);
  const content = useDraftSelector(selectDraftBuild);
  const { savedBuildId, isUnsaved } = useDraftSaveState();
  if (!content || !input.caseId || savedBuildId) return null;
  return {
    ...content,
    id,
    name: getDraftName(editOrigin, isUnsaved),
    resolution: input.resolution,
    caseSpecs: content.parts.case.specs,
    hasGpu: Boolean(content.parts.gpu),
  };
}

/**
 * Resolves the route's `buildId` to a build. Without a valid id it takes the first of `options`:
 * the unsaved draft, then the saved builds, newest first. `attachment` is the chosen option, and
 * `build` its content once loaded.
 */
export function useAttachedBuild() {
  const navigation = useNavigation();
  const requestedId = useRoute().params?.buildId;
  const { savedBuildId } = useSelector(selectDraft);
  const unsavedBuild = useUnsavedBuild();
  const listQuery = useSavedBuilds();

  const options = listQuery.data ? [unsavedBuild, ...listQuery.data].filter(Boolean) : [];
  const findOption = (buildId) => options.find(({ id }) => id === buildId);
  const requestedOption = findOption(requestedId);
  // Saving retires the draft's id and moves its thread to the saved build.
  const successorOption = requestedId && !requestedOption ? findOption(savedBuildId) : undefined;
  const attachment = requestedOption ?? successorOption ?? options[0];

  // The draft forgets `savedBuildId` at its next change, so the route has to keep it.
  const successorId = successorOption?.id;
  useEffect(() => {
    if (successorId) navigation.setParams({ buildId: successorId });
  }, [navigation, successorId]);

  const isDraftAttached = attachment === unsavedBuild;
  const buildQuery = useSavedBuild(attachment && !isDraftAttached ? attachment.id : null);

  return {
    options,
    attachment,
    build: isDraftAttached ? unsavedBuild : buildQuery.data,
    hasNoBuilds: listQuery.isSuccess && !attachment,
    failedQuery: [listQuery, buildQuery].find(({ isError }) => isError),
    attachBuild: (buildId) => navigation.setParams({ buildId }),
  };
}
