import { createRuntime } from '../../services/createRuntime';
import { getCurrentOwnerId } from '../../services/database/accountRepository';
import { getSavedBuild, listBuildSummaries } from '../../services/database/buildRepository';
import { listConflicts } from '../../services/database/conflictRepository';
import { listMessages } from '../../services/database/messageRepository';
import { createBuildContent } from './createBuildContent';
import { SIGN_IN_CODE } from './createFakeServer';
import { createTestServices } from './createTestServices';

export const EMAIL = 'sam@example.com';

/** Resolves after the pending promise callbacks, which is all that the fakes need to finish. */
export const flushPromises = () => new Promise(jest.requireActual('node:timers').setImmediate);

/** The runtime without React, a socket or launch tasks, with shorthands for tests. */
export async function startDevice(services = createTestServices()) {
  const runtime = await createRuntime(services, { isRetry: false });
  const readUserData = (readData, ...parameters) =>
    runtime.database.read(async (connection) =>
      readData(connection, await getCurrentOwnerId(connection), ...parameters),
    );
  const listBuilds = () => readUserData(listBuildSummaries);

  return {
    ...runtime,
    ...runtime.buildService,
    ...runtime.chatService,
    services,
    sync: runtime.syncEngine.requestSync,
    listBuilds,
    listNames: async () => (await listBuilds()).map(({ name }) => name).sort(),
    getBuild: (id) => readUserData(getSavedBuild, id),
    listConflicts: () => readUserData(listConflicts),
    listMessages: (buildId) => readUserData(listMessages, buildId),

    async createBuild(name, fields) {
      const content = createBuildContent();
      const variables = { draftId: 'draft', name, content, editOrigin: null, ...fields };
      return (await runtime.buildService.saveBuild(variables)).build;
    },

    async signIn(email = EMAIL) {
      await runtime.sessionManager.signIn({ email, code: SIGN_IN_CODE });
      await runtime.syncEngine.requestSync();
    },
  };
}

/** Starts a device with `createTestServices(options)`, signed in as EMAIL and synced. */
export async function startSignedInDevice(options) {
  const device = await startDevice(createTestServices(options));
  await device.signIn();
  return device;
}
