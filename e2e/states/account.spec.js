const { expect, test } = require('@playwright/test');

const {
  createEmail,
  createSyncedBuild,
  getCodeField,
  readCode,
  renameBuild,
  signIn,
  submitEmail,
} = require('../support/accountFlow');
const { getVisibleText, openTab, pressButton } = require('../support/buildFlow');
const { checkState } = require('../support/checkState');
const { API_URL } = require('../support/environment');

const CODE_REQUESTS_PER_HOUR = 5;

async function checkStateWithText(page, name, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await checkState(page, name);
}

test('Account as a guest', async ({ page }) => {
  await page.goto('/account');
  await checkStateWithText(page, 'account-signed-out', 'Your builds on every device');
  await pressButton(page, 'Your privacy');
  await checkStateWithText(page, 'account-privacy', 'To prevent abuse');
  await pressButton(page, 'Back');
  await pressButton(page, 'Where our numbers come from');
  await checkStateWithText(page, 'account-sources', 'TechSpot');
  await checkState(page, 'account-sources-prices', page.getByRole('heading', { name: 'Prices' }));
});

test('signing in', async ({ page, context }) => {
  const email = createEmail();
  await page.goto('/account/sign-in');
  await checkStateWithText(page, 'account-email', 'What’s your email?');
  await submitEmail(page, email);
  await checkStateWithText(page, 'account-code', 'Send a new code in');

  const code = await readCode(page, email);
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
  await checkStateWithText(page, 'account-wrong-code', 'That code is wrong');

  for (let requestCount = 1; requestCount < CODE_REQUESTS_PER_HOUR; requestCount += 1) {
    await page.request.post(`${API_URL}/auth/request`, { data: { email } });
  }
  await pressButton(page, 'Change email');
  await pressButton(page, 'Send code');
  await checkStateWithText(page, 'account-rate-limited', /Try again in \d+ minutes/);

  await context.setOffline(true);
  await pressButton(page, 'Send code');
  await checkStateWithText(page, 'account-offline', 'You’re offline');
});

test('Account through each sync state', async ({ page }) => {
  await page.goto('/');
  const headers = await signIn(page, createEmail());
  await checkStateWithText(page, 'account-signed-in', 'Sync now');

  await pressButton(page, 'Delete account data');
  await checkStateWithText(page, 'account-delete-dialog', 'Delete your account data?');
  await pressButton(page, 'Cancel');

  const pendingRoutes = [];
  await page.route(`${API_URL}/builds*`, (route) => pendingRoutes.push(route));
  await pressButton(page, 'Sync now');
  await checkStateWithText(page, 'account-syncing', 'Syncing…');
  await pendingRoutes[0].abort();
  await checkStateWithText(page, 'account-sync-failed', 'Sync failed');

  await page.unrouteAll();
  await page.request.post(`${API_URL}/auth/sign-out`, { headers });
  await checkStateWithText(page, 'account-session-expired', 'Your sign-in has expired');
});

test('signing out with unsynced builds', async ({ page, context }) => {
  await createSyncedBuild(page, 'Desk rig');
  await context.setOffline(true);
  await renameBuild(page, 'Desk rig', 'Loft rig');
  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await checkStateWithText(page, 'account-sign-out-unsynced', 'unsynced changes to 1 build');
});
