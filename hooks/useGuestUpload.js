import { useMutation } from '@tanstack/react-query';

import { getCurrentAccount, GUEST_OWNER_ID } from '../services/database/accountRepository';
import { listBuildIds } from '../services/database/buildRepository';
import { useRuntime } from './useRuntime';
import { useUserDataQuery } from './useUserDataQuery';

const NO_OFFER = { isOffered: false, guestBuildCount: 0 };

async function readUploadOffer(connection) {
  const account = await getCurrentAccount(connection);
  const { length: guestBuildCount } = await listBuildIds(connection, GUEST_OWNER_ID);
  return { isOffered: Boolean(account?.hasUploadOffer) && guestBuildCount > 0, guestBuildCount };
}

/**
 * `isOffered` is true from an account's first sign-in until the offer is accepted or declined.
 *
 * @returns {{isOffered: boolean, guestBuildCount: number}}
 */
export function useUploadOffer() {
  return useUserDataQuery(['uploadOffer'], readUploadOffer).data ?? NO_OFFER;
}

/** Mutation that gives every guest build to the account, which also accepts the offer. */
export function useUploadAllGuestBuilds() {
  return useMutation({ mutationFn: useRuntime().buildService.uploadAllGuestBuilds });
}

/** Mutation that takes the id of one guest build and gives the build to the account. */
export function useUploadGuestBuild() {
  return useMutation({ mutationFn: useRuntime().buildService.uploadGuestBuild });
}

/** Mutation that ends the offer and leaves the guest builds on the device. */
export function useDeclineUploadOffer() {
  return useMutation({ mutationFn: useRuntime().buildService.declineUploadOffer });
}
