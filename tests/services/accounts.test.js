import { hasDeletionNotice } from '../../services/database/accountRepository';
import { createBuildSummary } from '../../utils/createBuildSummary';
import { createTestServices } from '../support/createTestServices';
import { EMAIL, flushPromises, startDevice, startSignedInDevice } from '../support/startDevice';

const OTHER_EMAIL = 'alex@example.com';
const GUEST_BUILDS = [{ name: 'Account build', syncState: 'local' }];

let device;
let server;
let build;

const getSession = () => device.sessionManager.getSession();

async function expireSession() {
  server.expireSessions();
  await device.sync();
}

async function deleteAccountOnOtherDevice() {
  const otherDevice = await startSignedInDevice({ server });
  await otherDevice.sessionManager.deleteAccountData();
}

beforeEach(async () => {
  device = await startSignedInDevice();
  ({ server } = device.services);
  build = await device.createBuild('Account build');
  await device.sync();
});

describe('the session', () => {
  test('survives a restart', async () => {
    const session = getSession();
    device = await startDevice(device.services);

    expect(getSession()).toEqual(session);
  });

  test('is ignored when only the token survived a reinstall', async () => {
    const { sessionStore } = device.services;
    device = await startDevice({ ...createTestServices(), sessionStore });

    expect(getSession()).toBeNull();
  });

  test('is expired when the token cannot be read', async () => {
    device.services.sessionStore.read = () => Promise.reject(new Error('Keystore error'));
    device = await startDevice(device.services);

    expect(getSession()).toMatchObject({ email: EMAIL, accessToken: null });
  });
});

describe('signing out', () => {
  test("removes the account's builds, chats, cursor and token", async () => {
    await device.sendMessage({
      buildId: build.id,
      text: 'Question',
      buildSummary: createBuildSummary(build),
    });

    await device.sessionManager.signOut();
    await flushPromises();

    for (const table of ['accounts', 'builds', 'messages']) {
      expect(device.services.sqlite.query(`SELECT * FROM ${table}`)).toEqual([]);
    }
    expect(await device.services.sessionStore.read()).toBeNull();
  });

  test('revokes the token', async () => {
    const { accessToken } = getSession();
    await device.sessionManager.signOut();
    await flushPromises();

    expect(server.getRequests('POST /auth/sign-out')).toMatchObject([{ accessToken }]);
  });

  test('works offline', async () => {
    device.services.setOnline(false);
    await device.sessionManager.signOut();

    expect(getSession()).toBeNull();
  });

  test('keeps the session and the builds when the write fails', async () => {
    device.services.sqlite.failWrites();

    await expect(device.sessionManager.signOut()).rejects.toThrow('disk is full');
    expect(getSession().accessToken).not.toBeNull();
    expect(await device.listNames()).toEqual(['Account build']);
  });

  test('stops a sync that started earlier from writing', async () => {
    const releaseResponses = server.delayRoute('GET /builds');
    const sync = device.sync();
    await flushPromises();

    await device.sessionManager.signOut();
    releaseResponses();
    await sync;

    expect(device.services.sqlite.query('SELECT id FROM builds')).toEqual([]);
    expect(device.syncEngine.status.getValue().errorCode).toBeNull();
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await expireSession();
    await device.createBuild('Unsynced');
  });

  test('the builds stay and the session is expired, also after a restart', async () => {
    device = await startDevice(device.services);

    expect(getSession()).toMatchObject({ email: EMAIL, accessToken: null });
    expect(await device.listNames()).toEqual(['Account build', 'Unsynced']);
  });

  test('a different account neither sees nor uploads the builds', async () => {
    await device.signIn(OTHER_EMAIL);
    await device.uploadAllGuestBuilds();
    await device.sync();

    expect(await device.listNames()).toEqual([]);
    expect(await device.getBuild(build.id)).toBeNull();
    expect(server.getRecords(OTHER_EMAIL)).toEqual([]);
  });

  test('the same account uploads them, even after another account was used', async () => {
    await device.signIn(OTHER_EMAIL);
    await device.sessionManager.signOut();
    await device.signIn(EMAIL);

    expect(server.getRecords(EMAIL)).toHaveLength(2);
  });
});

test('signing in again uploads the builds that a restored server lacks', async () => {
  server.restoreEmptyBackup();
  await device.signIn();

  expect(server.getRecords(EMAIL)).toMatchObject([{ name: 'Account build' }]);
});

test('signing in again pulls from the start', async () => {
  await device.sync();
  server.restoreEmptyBackup();
  const otherDevice = await startSignedInDevice({ server });
  await otherDevice.createBuild('After the restore');
  await otherDevice.sync();

  await device.signIn();

  expect(await device.listNames()).toContain('After the restore');
});

describe("a deleted account's builds become guest builds", () => {
  test('on the device that deletes it, with their chats', async () => {
    await device.sendMessage({
      buildId: build.id,
      text: 'Question',
      buildSummary: createBuildSummary(build),
    });
    await flushPromises();

    await device.sessionManager.deleteAccountData();

    const builds = await device.listBuilds();
    expect(builds).toMatchObject(GUEST_BUILDS);
    expect(await device.listMessages(builds[0].id)).toHaveLength(2);
    expect(getSession()).toBeNull();
  });

  test('on a device that gets account_deleted', async () => {
    await deleteAccountOnOtherDevice();
    await device.sync();

    expect(await device.listBuilds()).toMatchObject(GUEST_BUILDS);
    expect(getSession()).toBeNull();
  });

  test('on a device that gets a new userId for the same email', async () => {
    await expireSession();
    await deleteAccountOnOtherDevice();
    await device.signIn();

    expect(await device.listBuilds()).toMatchObject(GUEST_BUILDS);
    expect(server.getRecords(EMAIL)).toEqual([]);
  });
});

test('a failed account deletion changes nothing', async () => {
  server.failRoute('DELETE /account/data', 503, 'database_unavailable');

  await expect(device.sessionManager.deleteAccountData()).rejects.toMatchObject({ status: 503 });
  expect(await device.listBuilds()).toMatchObject([{ syncState: 'synced' }]);
});

test('the deleting device gets no notice, even if a sync learns of the deletion first', async () => {
  const releaseResponse = server.delayRoute('DELETE /account/data');
  const deletion = device.sessionManager.deleteAccountData();
  server.failRoute('GET /builds', 401, 'account_deleted');
  await device.sync();
  releaseResponse();
  await deletion;

  expect(await device.database.read(hasDeletionNotice)).toBe(false);
});
