const { expect, test } = require('@playwright/test');

const {
  createEmail,
  createSyncedBuild,
  getBuildRow,
  getCodeField,
  readCode,
  signIn,
  submitEmail,
} = require('./support/accountFlow');
const { getVisibleText, openTab, pressButton } = require('./support/buildFlow');
const { API_URL } = require('./support/environment');

test('a code pasted with a space signs in, and the session survives a reload', async ({ page }) => {
  const email = createEmail();
  await page.goto('/account/sign-in');
  await submitEmail(page, email);
  const code = await readCode(page, email);
  await expect(getCodeField(page)).toBeFocused();
  await expect(getCodeField(page)).toHaveAttribute('autocomplete', 'one-time-code');
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page).toHaveURL('/account');

  await page.reload();
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('signing out removes the builds from the device until the next sign-in', async ({ page }) => {
  const { email } = await createSyncedBuild(page, 'Desk rig');
  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await openTab(page, 'Saved');
  await expect(getVisibleText(page, 'No saved builds yet')).toBeVisible();

  await signIn(page, email);
  await openTab(page, 'Saved');
  await expect(getBuildRow(page, 'Desk rig')).toBeVisible();
});

test('deleting account data empties the account and keeps the local builds', async ({ page }) => {
  const { email } = await createSyncedBuild(page, 'Desk rig');
  await openTab(page, 'Account');
  await pressButton(page, 'Delete account data');
  await pressButton(page, 'Delete my data');

  const headers = await signIn(page, email);
  const response = await page.request.get(`${API_URL}/builds?since=0`, { headers });
  expect((await response.json()).builds).toEqual([]);
  await expect(page.getByRole('button', { name: 'Upload 1 build' })).toBeVisible();
});

test('a revoked session keeps the builds and signs in again from Saved', async ({ page }) => {
  const { email, headers } = await createSyncedBuild(page, 'Desk rig');
  await page.request.post(`${API_URL}/auth/sign-out`, { headers });
  await expect(getVisibleText(page, 'Your sign-in has expired')).toBeVisible();
  await expect(getBuildRow(page, 'Desk rig')).toBeVisible();

  await pressButton(page, 'Sign in again');
  await pressButton(page, 'Send code');
  await getCodeField(page).fill(await readCode(page, email));
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeVisible();
});
