import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { getSavedBuild, listBuildSummaries } from '../services/database/buildRepository';
import { buildRenamed } from '../store/draftSlice';
import { useRuntime } from './useRuntime';
import { useUserDataQuery } from './useUserDataQuery';

/** Query for the `SavedBuildSummary` list, newest first. */
export function useSavedBuilds() {
  return useUserDataQuery(['builds'], listBuildSummaries);
}

/** Query for one `SavedBuild`. Its data is null if `id` is null or names no visible build. */
export function useSavedBuild(id) {
  return useUserDataQuery(['build', id], (connection, ownerId) =>
    id ? getSavedBuild(connection, ownerId, id) : null,
  );
}

/** Mutation from `{draftId, name, content, editOrigin}` to `{build, wasSavedAsCopy}`. */
export function useSaveBuild() {
  return useMutation({ mutationFn: useRuntime().buildService.saveBuild });
}

/** Mutation from `{id, name}` to `{build, previousUpdatedAt}`. An edit in progress follows it. */
export function useRenameBuild() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: useRuntime().buildService.renameBuild,
    onSuccess: (result) => dispatch(buildRenamed(result)),
  });
}

/** Mutation from a build's id to its copy. */
export function useDuplicateBuild() {
  return useMutation({ mutationFn: useRuntime().buildService.duplicateBuild });
}

/** Mutation that takes a build's id, and deletes the build with its chat. */
export function useDeleteBuild() {
  return useMutation({ mutationFn: useRuntime().buildService.deleteBuild });
}
