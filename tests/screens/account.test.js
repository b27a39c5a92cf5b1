import { screen } from '@testing-library/react-native';

import { AFFILIATE_DISCLOSURE } from '../../constants/notices';
import catalogue from '../fixtures/catalogue.json';
import {
  findBuildRow,
  openBuild,
  renameBuild,
  renderWithBuilds,
  requestCode,
  signIn,
} from '../support/accountFlow';
import { openResult, saveBuild } from '../support/buildFlow';
import { SIGN_IN_CODE } from '../support/createFakeServer';
import { createTestServices } from '../support/createTestServices';
import { openTab, pressButton, renderApp, typeText } from '../support/renderApp';
import { actAndFlush } from '../support/renderRuntimeHook';
import { EMAIL } from '../support/startDevice';

const renderSignedIn = () => renderWithBuilds(['Desk rig'], { isSignedIn: true, tab: 'Account' });

async function signOut() {
  await openTab('Account');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

afterEach(() => jest.restoreAllMocks());

describe('About', () => {
  test('shows a guest the affiliate disclosure and the catalogue version', async () => {
    await renderApp();
    await openTab('Account');

    expect(screen.getByText(AFFILIATE_DISCLOSURE)).toBeOnTheScreen();
    expect(screen.getByText(catalogue.version)).toBeOnTheScreen();
  });

  test('lists the catalogue’s publishers and retailers, and credits OpenDB', async () => {
    await renderApp();
    await openTab('Account');
    await pressButton('Where our numbers come from');

    expect(screen.getByRole('link', { name: 'TechSpot, 3 reviews' })).toBeOnTheScreen();
    expect(screen.getByText('Overclockers UK')).toBeOnTheScreen();
    expect(screen.getByText(/from BuildCores OpenDB.*ODC-By\) 1\.0/)).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('submits a pasted code that contains spaces', async () => {
    await renderApp();
    await requestCode(` ${EMAIL} `);
    await typeText('Sign-in code', ' 123 456 ');

    expect(await screen.findByText(/^Last synced today, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  test('sends no request for a mistyped address', async () => {
    const { server } = await renderApp();
    await requestCode('sam@example');

    expect(screen.getByText(/^Type your email address/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/request')).toEqual([]);
  });

  test('spends no attempt on an incomplete code', async () => {
    const { server } = await renderApp();
    await requestCode();
    await typeText('Sign-in code', '12345');
    await pressButton('Confirm code');

    expect(screen.getByText('Type all 6 digits from the email.')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/verify')).toEqual([]);
  });

  test('allows a retry after a wrong code', async () => {
    await renderApp();
    await requestCode();
    await typeText('Sign-in code', '000000');
    expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();

    await typeText('Sign-in code', SIGN_IN_CODE);
    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test('asks for a new code once the attempts are used up', async () => {
    const { server } = await renderApp();
    server.failRoute('POST /auth/verify', 401, 'unusable_code');
    await requestCode();
    await typeText('Sign-in code', SIGN_IN_CODE);

    expect(await screen.findByText(/too many wrong tries\. Send a new code\.$/)).toBeOnTheScreen();
  });

  test('allows a new code once the resend timer has run out', async () => {
    const { server } = await renderApp();
    await requestCode();
    expect(screen.getByRole('button', { name: /^Send a new code in \d+ s$/ })).toBeDisabled();

    const getTimeMs = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getTimeMs() + 30_000);
    await pressButton('Send a new code');

    expect(server.getRequests('POST /auth/request')).toHaveLength(2);
  });

  test('keeps the address for correction after Change email', async () => {
    await renderApp();
    await requestCode();
    await pressButton('Change email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('names the delay when rate limited, and still accepts an earlier code', async () => {
    const { server } = await renderApp();
    server.failRoute('POST /auth/request', 429, 'rate_limited', { 'Retry-After': '1500' });
    await requestCode();
    expect(await screen.findByText(/Try again in 25 minutes\.$/)).toBeOnTheScreen();

    await pressButton('I already have a code');
    await typeText('Sign-in code', SIGN_IN_CODE);
    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test('explains that it needs a connection, and keeps the address', async () => {
    await renderApp(createTestServices({ isOnline: false }));
    await requestCode();

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });
});

describe('Sync now', () => {
  test('is busy while the sync runs', async () => {
    const { server } = await renderSignedIn();
    const releaseResponses = server.delayRoute('GET /builds');
    await pressButton('Sync now');
    expect(await screen.findByRole('button', { name: 'Syncing…' })).toBeBusy();

    await actAndFlush(releaseResponses);
    expect(await screen.findByRole('button', { name: 'Sync now' })).toBeEnabled();
  });

  test('shows a failure until a sync succeeds', async () => {
    const { server } = await renderSignedIn();
    const restoreRoute = server.failRoute('GET /builds', 503, 'database_unavailable');
    await pressButton('Sync now');
    expect(await screen.findByText(/^Sync failed\. .*Try again/)).toBeOnTheScreen();

    restoreRoute();
    await pressButton('Sync now');
    expect(screen.queryByText(/^Sync failed/)).toBeNull();
  });

  test('opens Sign in, with the address filled in, on a 401', async () => {
    const { server } = await renderSignedIn();
    server.failRoute('GET /builds', 401, 'invalid_session');
    await pressButton('Sync now');

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });
});

describe('Sign out', () => {
  test('removes the account’s builds from the device but not from the server', async () => {
    const { server } = await renderSignedIn();
    await pressButton('Sign out');
    await screen.findByText(/The builds come back when you sign in/);
    await pressButton('Yes, sign out');
    await openTab('Saved');

    expect(await screen.findByText('No saved builds yet')).toBeOnTheScreen();
    expect(server.getRecords(EMAIL)).toMatchObject([{ name: 'Desk rig' }]);
  });

  test('says that guest builds stay on the device', async () => {
    await renderWithBuilds(['Desk rig']);
    await signIn();
    await pressButton('Sign out');

    expect(
      await screen.findByText(/has no saved builds\.\s+1 build .* will stay here/),
    ).toBeOnTheScreen();
  });

  test('resets a draft that was saved to the account', async () => {
    await openResult();
    await signIn();
    await openTab('Build');
    await saveBuild('Desk rig');
    await signOut();
    await openTab('Build');

    expect(await screen.findByText('Pick a game first')).toBeOnTheScreen();
  });

  test('keeps an unrelated draft, but not the unsent question', async () => {
    await openResult();
    await signIn();
    await openTab('Assistant');
    await typeText('Ask about this build', 'Is it loud?');
    await signOut();
    await openTab('Assistant');

    expect(await screen.findByText('Unsaved build')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ask about this build')).toHaveDisplayValue('');
  });

  test('warns about unsynced changes, which Cancel keeps', async () => {
    const services = await renderWithBuilds(['Desk rig'], { isSignedIn: true });
    await actAndFlush(() => services.setOnline(false));
    await openBuild('Desk rig');
    await renameBuild('Loft rig');
    await pressButton('Back');
    await openTab('Account');
    await pressButton('Sign out');
    expect(
      await screen.findByText(/lose unsynced changes to 1 build\. Reconnect/),
    ).toBeOnTheScreen();

    await pressButton('Cancel');
    await openTab('Saved');
    expect(await findBuildRow('Loft rig')).toHaveAccessibleName(/Waiting to sync$/);
  });
});

describe('Delete account data', () => {
  test('empties the server and keeps the builds on the device', async () => {
    const { server } = await renderSignedIn();
    await pressButton('Delete account data');
    await pressButton('Delete my data');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(server.getRecords(EMAIL)).toEqual([]);
    await openTab('Saved');
    expect(await findBuildRow('Desk rig')).toBeOnTheScreen();
  });

  test('shows a failure in its confirmation', async () => {
    const services = await renderSignedIn();
    await actAndFlush(() => services.setOnline(false));
    await pressButton('Delete account data');
    await pressButton('Delete my data');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^We couldn’t reach Kitted/);
  });

  test('asks for a new sign-in when the session has expired', async () => {
    const { server } = await renderSignedIn();
    server.failRoute('DELETE /account/data', 401, 'invalid_session');
    await pressButton('Delete account data');
    await pressButton('Delete my data');
    await pressButton('Go to sign in');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});
