import { formatCount, formatList } from './formatText';

/** @typedef {import('../services/account/getSignOutImpact').SignOutImpact} SignOutImpact */

function listLosses({ unsyncedCount, conflictCount, isAccountDraft }, { hasEditChanges }) {
  return [
    unsyncedCount > 0 && `unsynced changes to ${formatCount(unsyncedCount, 'build')}`,
    conflictCount > 0 &&
      `${formatCount(conflictCount, 'change')} made here that clashed with another device`,
    isAccountDraft && hasEditChanges && 'the edit you haven’t saved in Build',
  ].filter(Boolean);
}

function describeRemedy({ unsyncedCount, conflictCount }, { isOnline, isExpired }) {
  if (unsyncedCount > 0 && !isOnline) return 'Reconnect to the internet first to keep your work.';
  if (unsyncedCount > 0 && isExpired) return 'Sign in again first to keep your work.';
  if (unsyncedCount > 0 || conflictCount > 0) return 'Check Saved first to keep your work.';
  return 'Save it first to keep your work.';
}

function describeAccountBuilds({ accountBuildCount, unsyncedCount }) {
  if (accountBuildCount === 0) return 'Your account has no saved builds.';
  const removal = 'Your account’s builds and their assistant chats will leave this device.';
  const subject = unsyncedCount > 0 ? 'Builds that have synced' : 'The builds';
  return `${removal} ${subject} come back when you sign in, but the chats don’t.`;
}

/**
 * Returns the sign-out confirmation's text, and whether signing out would lose a change.
 *
 * @param {SignOutImpact} impact
 * @param {{isOnline: boolean, isExpired: boolean, hasEditChanges: boolean}} context
 */
export function describeSignOut(impact, context) {
  const losses = listLosses(impact, context);
  const hasLoss = losses.length > 0;
  const paragraphs = [
    hasLoss &&
      `If you sign out now, you’ll lose ${formatList(losses)}. ${describeRemedy(impact, context)}`,
    describeAccountBuilds(impact),
    impact.hasDraftMessages && 'Your chat about the build in progress will be deleted.',
    impact.guestBuildCount > 0 &&
      `${formatCount(impact.guestBuildCount, 'build')} marked “Only on this device” will stay here, with any chats.`,
  ];
  return { hasLoss, message: paragraphs.filter(Boolean).join('\n\n') };
}
