import { screen } from '@testing-library/react-native';

import {
  deleteBuild,
  findBuildRow,
  openBuild,
  queryBuildRow,
  renameBuild,
  renderWithBuilds,
  requestCode,
  signIn,
} from '../support/accountFlow';
import { openResult, saveBuild } from '../support/buildFlow';
import { createFakeServer, SIGN_IN_CODE } from '../support/createFakeServer';
import { createTestServices } from '../support/createTestServices';
import { openTab, pressButton, renderApp, typeText } from '../support/renderApp';
import { actAndFlush } from '../support/renderRuntimeHook';
import { EMAIL, startDevice, startSignedInDevice } from '../support/startDevice';

const HOUR_MS = 3_600_000;

const renderSignedIn = () => renderWithBuilds(['Desk rig'], { isSignedIn: true });

/** Calls `edit(device, buildId)` on a second device, whose edits are always the later ones. */
function editOnOtherDevice(server, edit) {
  return actAndFlush(async () => {
    const device = await startSignedInDevice({ server, getTimeMs: () => Date.now() + HOUR_MS });
    await edit(device, server.getRecords(EMAIL)[0].id);
    await device.sync();
  });
}

const renameRemotely = (device, id) => device.renameBuild({ id, name: 'Theirs' });
const deleteRemotely = (device, id) => device.deleteBuild(id);

async function renameLocally() {
  await renameBuild('Mine');
  await pressButton('Back');
}

async function createConflict(editLocally, editRemotely) {
  const services = await renderSignedIn();
  await actAndFlush(() => services.setOnline(false));
  await openBuild('Desk rig');
  await editLocally();
  await editOnOtherDevice(services.server, editRemotely);
  await actAndFlush(() => services.setOnline(true));
}

describe('a second device', () => {
  test('shows a build with the total that the first device saved', async () => {
    const services = createTestServices();
    await (await startDevice(services)).signIn();
    await openResult({ services });
    await saveBuild('Desk rig');
    screen.unmount();

    await renderApp(createTestServices({ server: services.server }));
    await signIn();
    await openTab('Saved');

    expect(await findBuildRow('Desk rig')).toHaveAccessibleName(/£2,201/);
  });

  test('shows the name of a custom game that it does not have', async () => {
    const server = createFakeServer();
    const firstDevice = await startSignedInDevice({ server });
    await firstDevice.createBuild('Desk rig');
    await firstDevice.sync();

    await renderWithBuilds([], { services: createTestServices({ server }), isSignedIn: true });
    await openBuild('Desk rig');

    expect(screen.getByText('Test Arena')).toBeOnTheScreen();
  });

  test('shows no empty state until its first sync has succeeded', async () => {
    const { server } = await renderApp();
    const restoreRoute = server.failRoute('GET /builds', 503, 'database_unavailable');
    await requestCode();
    await typeText('Sign-in code', SIGN_IN_CODE);
    await openTab('Saved');
    expect(await screen.findByText('Your builds haven’t arrived yet')).toBeOnTheScreen();

    restoreRoute();
    await pressButton('Sync now');
    expect(await screen.findByText('No saved builds yet')).toBeOnTheScreen();
  });

  test('explains an open build that the first device deletes', async () => {
    const { server } = await renderSignedIn();
    await openBuild('Desk rig');
    await editOnOtherDevice(server, deleteRemotely);

    expect(await screen.findByText('This build isn’t here')).toBeOnTheScreen();
  });
});

describe('a change on another device', () => {
  test('makes the draft unsaved when it replaces the saved build’s input', async () => {
    const services = createTestServices();
    await (await startDevice(services)).signIn();
    await openResult({ services });
    await saveBuild('Desk rig');
    await screen.findByRole('button', { name: 'View saved' });

    await editOnOtherDevice(services.server, async (device, id) =>
      device.createBuild('Desk rig', { editOrigin: await device.getBuild(id) }),
    );
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();

    await pressButton('Start a new build');
    expect(screen.getByText('Replace your unsaved build?')).toBeOnTheScreen();
  });

  test('that deletes the account is explained until acknowledged', async () => {
    const { server } = await renderSignedIn();
    await editOnOtherDevice(server, (device) => device.sessionManager.deleteAccountData());
    expect(
      await screen.findByText(/deleted on another device.*still on this device/),
    ).toBeOnTheScreen();

    await pressButton('Got it');
    await openTab('Account');
    expect(screen.queryByText(/deleted on another device/)).toBeNull();
  });
});

describe('sync state', () => {
  test('marks an offline edit as waiting until the connection returns', async () => {
    const services = await renderSignedIn();
    await actAndFlush(() => services.setOnline(false));
    await openBuild('Desk rig');
    await renameLocally();
    expect(await findBuildRow('Mine')).toHaveAccessibleName(/Waiting to sync$/);

    await actAndFlush(() => services.setOnline(true));
    expect(await screen.findByText(/^Synced/)).toBeOnTheScreen();
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  test('gives the reason why the server rejected a build', async () => {
    const services = createTestServices({ server: createFakeServer({ buildLimit: 1 }) });
    await renderWithBuilds(['Desk rig', 'Loft rig'], { services, isSignedIn: true });

    expect(await screen.findByText('Can’t sync')).toBeOnTheScreen();
    expect(screen.getByText(/^Your account is full/)).toBeOnTheScreen();
  });

  test('keeps the builds and leads to Sign in when the session expires', async () => {
    const { server } = await renderSignedIn();
    await actAndFlush(server.expireSessions);
    expect(await findBuildRow('Desk rig')).toBeOnTheScreen();

    await pressButton('Sign in again');
    await pressButton('Send code');
    await typeText('Sign-in code', SIGN_IN_CODE);
    expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  });
});

describe('the upload offer', () => {
  test('uploads every guest build once accepted', async () => {
    const { server } = await renderWithBuilds(['Desk rig', 'Loft rig']);
    await signIn();
    expect(server.getRecords(EMAIL)).toEqual([]);

    await pressButton('Upload 2 builds');
    expect(server.getRecords(EMAIL)).toHaveLength(2);
  });

  test('once declined, leaves each build to be uploaded on its own', async () => {
    const { server } = await renderWithBuilds(['Desk rig', 'Loft rig']);
    await signIn();
    await pressButton('Not now');
    await openTab('Saved');
    await pressButton('Upload Loft rig');

    expect(server.getRecords(EMAIL)).toMatchObject([{ name: 'Loft rig' }]);
    expect(screen.getAllByText('Only on this device')).toHaveLength(1);
  });
});

describe('a conflict', () => {
  test('keeps both edits after Keep mine as a copy', async () => {
    await createConflict(renameLocally, renameRemotely);
    expect(await findBuildRow('Theirs')).toHaveAccessibleName(/Sync conflict$/);
    await pressButton('Keep mine as a copy');

    expect(await findBuildRow('Mine (copy)')).toBeOnTheScreen();
    expect(await findBuildRow('Theirs')).not.toHaveAccessibleName(/Sync conflict$/);
  });

  test('is shown for a build that the other device deleted, until discarded', async () => {
    await createConflict(renameLocally, deleteRemotely);
    expect(await screen.findByText(/^“Mine” was deleted on another device/)).toBeOnTheScreen();
    await pressButton('Discard mine');

    expect(screen.queryByText(/was deleted on another device/)).toBeNull();
    expect(queryBuildRow('Mine (copy)')).toBeNull();
  });

  test('describes the losing edit', async () => {
    await createConflict(renameLocally, renameRemotely);

    expect(
      await screen.findByText(/Yours was “Mine”, Vanguard · 1440p · £[\d,]+\.$/),
    ).toBeOnTheScreen();
  });

  test('offers no copy when the losing edit was a deletion', async () => {
    await createConflict(deleteBuild, renameRemotely);

    expect(await screen.findByText(/^“Theirs” is back/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep mine as a copy' })).toBeNull();
  });

  test('is named in the sign-out warning', async () => {
    await createConflict(renameLocally, renameRemotely);
    await openTab('Account');
    await pressButton('Sign out');

    expect(await screen.findByText(/lose 1 change made here that clashed/)).toBeOnTheScreen();
  });
});
