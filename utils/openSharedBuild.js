import { createBuildContent } from '../recommender/createBuildContent';
import { estimateBuild } from '../recommender/estimateBuild';
import { getAdvice } from '../recommender/getAdvice';
import { describeAdvice } from './describeAdvice';
import { formatList } from './formatText';
import { decodeShareParams } from './shareLink';

const DAMAGED_LINK = {
  title: 'This link is damaged',
  message: 'Part of it is missing or has changed. Ask the sender to copy the whole link again.',
};

/** A removed record's name is gone with it, but its id is the name in lower case with hyphens. */
function formatIds(ids) {
  return formatList(ids.map((id) => `“${id.replaceAll('-', ' ')}”`));
}

/**
 * Recommends the build that a shared link's route parameters describe.
 *
 * @returns {{build: import('../recommender/createBuildContent').BuildContent, warnings: string[]}
 *   | {failure: {title: string, message: string}}}
 */
export function openSharedBuild(catalogueIndex, routeParams) {
  const shared = decodeShareParams(catalogueIndex, routeParams);
  if (shared.status === 'damaged') return { failure: DAMAGED_LINK };

  const { input, customGames, removedGameIds, removedCaseId } = shared;
  const removedGames = `We no longer list ${formatIds(removedGameIds)}`;
  const estimate = estimateBuild(catalogueIndex, input);
  if (input.gameIds.length === 0 || !estimate) {
    const message = estimate
      ? `${removedGames}, so this build has no games left.`
      : 'We don’t list the parts for it at the moment.';
    return { failure: { title: 'We can’t rebuild this PC', message } };
  }

  const games = customGames.map((game) => ({ ...game, isCustom: true }));
  const build = createBuildContent(catalogueIndex, input, estimate, games);
  const igpuAdvice = input.igpuMode && getAdvice(catalogueIndex, build.input, null);
  const replacementCase = `so we used the ${estimate.parts.case.name}.`;
  const warnings = [
    removedGameIds.length > 0 && `${removedGames}, so this build leaves that out.`,
    removedCaseId && `We no longer list the case ${formatIds([removedCaseId])}, ${replacementCase}`,
    input.caseId &&
      input.caseId !== estimate.partIds.case &&
      `Today’s parts don’t fit the ${catalogueIndex.partsById.get(input.caseId).name}, ${replacementCase}`,
    igpuAdvice && describeAdvice(igpuAdvice, build, build.predictions).message,
  ].filter(Boolean);
  return { build, warnings };
}
