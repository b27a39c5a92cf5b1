import { useChatMessages, useSendMessage } from '../../hooks/useChat';
import {
  useDeclineUploadOffer,
  useUploadAllGuestBuilds,
  useUploadGuestBuild,
  useUploadOffer,
} from '../../hooks/useGuestUpload';
import { useSaveBuild, useSavedBuilds } from '../../hooks/useSavedBuilds';
import { usePrepareSignOut, useSession, useSignOut, useVerifyCode } from '../../hooks/useSession';
import { useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { createBuildSummary } from '../../utils/createBuildSummary';
import { createBuildContent } from '../support/createBuildContent';
import { SIGN_IN_CODE } from '../support/createFakeServer';
import { createTestServices } from '../support/createTestServices';
import { actAndFlush, renderRuntimeHook } from '../support/renderRuntimeHook';
import { EMAIL, startSignedInDevice } from '../support/startDevice';

const NOW = '2027-01-10T12:00:00.000Z';

let services;
let server;
let view;
let renders;

function useHooks() {
  const hooks = {
    builds: useSavedBuilds().data,
    messages: useChatMessages('draft').data,
    session: useSession(),
    syncStatus: useSyncStatus(),
    offer: useUploadOffer(),
    save: useSaveBuild(),
    sendMessage: useSendMessage(),
    verifyCode: useVerifyCode(),
    syncNow: useSyncNow(),
    prepareSignOut: usePrepareSignOut(),
    signOut: useSignOut(),
    uploadAll: useUploadAllGuestBuilds(),
    uploadOne: useUploadGuestBuild(),
    declineOffer: useDeclineUploadOffer(),
  };
  renders.push(hooks);
  return hooks;
}

const getHooks = () => view.result.current;
const runMutation = (name, variables) =>
  actAndFlush(() =>
    getHooks()
      [name].mutateAsync(variables)
      .catch((error) => error),
  );
const saveBuild = (name) =>
  runMutation('save', { draftId: 'draft', name, content: createBuildContent(), editOrigin: null });

async function signIn(email = EMAIL) {
  await runMutation('verifyCode', { email, code: SIGN_IN_CODE });
  await actAndFlush();
}

async function restartApp() {
  view.unmount();
  view = await renderRuntimeHook(useHooks, services);
}

beforeEach(async () => {
  renders = [];
  services = createTestServices({ getTimeMs: () => Date.parse(NOW) });
  ({ server } = services);
  view = await renderRuntimeHook(useHooks, services);
});

test('lists a build that a guest saves offline', async () => {
  await actAndFlush(() => services.setOnline(false));
  await saveBuild('Desk rig');

  expect(getHooks().builds).toMatchObject([{ name: 'Desk rig', syncState: 'local' }]);
});

test("shows the assistant's reply in the thread", async () => {
  const buildSummary = createBuildSummary(createBuildContent());
  await runMutation('sendMessage', { buildId: 'draft', text: 'Question', buildSummary });

  expect(getHooks().messages).toMatchObject([{ role: 'user' }, { role: 'assistant' }]);
});

test('stays signed out after a wrong code', async () => {
  const error = await runMutation('verifyCode', { email: EMAIL, code: '000000' });

  expect(error.code).toBe('invalid_code');
  expect(getHooks().session.status).toBe('signed_out');
});

describe('with guest builds at first sign-in', () => {
  beforeEach(async () => {
    await saveBuild('First');
    await saveBuild('Second');
    await signIn();
  });

  test('offers the upload and uploads nothing yet', () => {
    expect(getHooks().offer).toEqual({ isOffered: true, guestBuildCount: 2 });
    expect(server.getRecords(EMAIL)).toEqual([]);
  });

  test('uploads all when the offer is accepted', async () => {
    await runMutation('uploadAll');

    expect(server.getRecords(EMAIL)).toHaveLength(2);
    expect(getHooks().offer.isOffered).toBe(false);
  });

  test('uploads one build after the offer was declined', async () => {
    await runMutation('declineOffer');
    const { id } = getHooks().builds[0];
    await runMutation('uploadOne', id);

    expect(server.getRecords(EMAIL)).toMatchObject([{ id }]);
    expect(getHooks().offer).toEqual({ isOffered: false, guestBuildCount: 1 });
  });

  test('does not repeat a declined offer when the session is renewed', async () => {
    await runMutation('declineOffer');
    await actAndFlush(server.expireSessions);
    await signIn();

    expect(getHooks().offer.isOffered).toBe(false);
  });

  test('does not repeat a declined offer after signing out and in', async () => {
    await runMutation('declineOffer');
    await runMutation('signOut');
    await signIn();

    expect(getHooks().offer.isOffered).toBe(false);
  });

  test('keeps them after signing out', async () => {
    await runMutation('signOut');
    await actAndFlush();

    expect(getHooks().builds).toHaveLength(2);
  });
});

describe('when signed in', () => {
  beforeEach(() => signIn());

  test('reports the session and the last sync time', () => {
    expect(getHooks().session).toEqual({ status: 'signed_in', email: EMAIL });
    expect(getHooks().syncStatus).toEqual({ isSyncing: false, errorCode: null, lastSyncedAt: NOW });
  });

  test("shows another device's build on a live event", async () => {
    const otherDevice = await startSignedInDevice({ server });

    await actAndFlush(() => otherDevice.createBuild('Desk rig'));

    expect(getHooks().builds).toMatchObject([{ name: 'Desk rig', syncState: 'synced' }]);
  });

  test('uploads a pending build on reconnection', async () => {
    await actAndFlush(() => services.setOnline(false));
    await saveBuild('Desk rig');

    await actAndFlush(() => services.setOnline(true));

    expect(getHooks().builds).toMatchObject([{ syncState: 'synced' }]);
  });

  test.each([
    ['at launch', restartApp],
    ['on foreground', () => actAndFlush(() => [false, true].forEach(services.setFocused))],
  ])('uploads a pending build %s', async (_description, triggerSync) => {
    const restoreRoute = server.failRoute('PUT /builds', 503, 'database_unavailable');
    await saveBuild('Desk rig');
    restoreRoute();

    await triggerSync();

    expect(server.getRecords(EMAIL)).toHaveLength(1);
  });

  test('rejects Sync now when the sync fails', async () => {
    server.failRoute('GET /builds', 503, 'database_unavailable');

    expect((await runMutation('syncNow')).code).toBe('database_unavailable');
    expect(getHooks().syncStatus.errorCode).toBe('database_unavailable');
  });

  test('expires the session when the socket is closed with 4401', async () => {
    await actAndFlush(server.expireSessions);

    expect(getHooks().session).toEqual({ status: 'expired', email: EMAIL });
  });

  test('counts the builds that signing out would lose', async () => {
    await saveBuild('Synced');
    await actAndFlush(() => services.setOnline(false));
    await saveBuild('Unsynced');

    expect(await runMutation('prepareSignOut')).toMatchObject({
      unsyncedCount: 1,
      conflictCount: 0,
    });
  });

  test("never renders one account's builds under another", async () => {
    await saveBuild('Desk rig');
    await actAndFlush(server.expireSessions);

    await signIn('alex@example.com');

    const laterRenders = renders.filter(({ session }) => session.email === 'alex@example.com');
    expect(laterRenders.flatMap(({ builds }) => builds ?? [])).toEqual([]);
    expect(getHooks().builds).toEqual([]);
  });
});
