const { expect, test } = require('@playwright/test');

const {
  createBuild,
  createEmail,
  createSyncedBuild,
  fetchBuild,
  getBuildRow,
  putBuild,
  reloadWithParts,
  renameBuild,
  signIn,
} = require('../support/accountFlow');
const { getControl, getVisibleText, openTab, pressButton } = require('../support/buildFlow');
const { checkState } = require('../support/checkState');
const { API_URL } = require('../support/environment');

const ANSWERS = { games: ['Cyberpunk 2077', 'Counter-Strike 2'], caseName: 'Fractal Design North' };

/** Reloads first, so that no toast covers the state. */
async function checkReloadedState(page, name, text) {
  await page.reload();
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await checkState(page, name);
}

test('Saved without builds', async ({ page }) => {
  await page.goto('/saved');
  await expect(getVisibleText(page, 'No saved builds yet')).toBeVisible();
  await checkState(page, 'saved-empty');

  await page.goto('/saved/unknown');
  await expect(getVisibleText(page, 'This build isn’t here')).toBeVisible();
  await checkState(page, 'saved-build-missing');
});

test('a saved build and its dialogs', async ({ page }) => {
  await createBuild(page, 'Desk rig', ANSWERS);
  await checkReloadedState(page, 'saved-guest', 'Desk rig');
  await getBuildRow(page, 'Desk rig').click();
  await expect(getVisibleText(page, 'these parts still cost')).toBeVisible();
  await checkState(page, 'saved-build');

  for (const name of ['Rename', 'Delete']) {
    await pressButton(page, name);
    await expect(page.getByRole('dialog')).toBeVisible();
    await checkState(page, `saved-${name.toLowerCase()}-dialog`);
    await pressButton(page, 'Cancel');
  }

  await pressButton(page, 'Edit');
  await expect(getVisibleText(page, 'You’re editing “Desk rig”')).toBeVisible();
  await checkState(page, 'result-editing');
});

test('a saved build after catalogue changes', async ({ page }) => {
  await createBuild(page, 'Desk rig');
  await getBuildRow(page, 'Desk rig').click();
  await reloadWithParts(page, (parts) =>
    parts.map((part) => ({ ...part, pricePence: part.pricePence - 500 })),
  );
  await expect(getVisibleText(page, '£40 less')).toBeVisible();
  await checkState(page, 'saved-build-price-changed');

  await reloadWithParts(page, (parts) => parts.filter(({ id }) => id !== 'nzxt-h3-flow'));
  await expect(getVisibleText(page, 'We’ve stopped listing')).toBeVisible();
  await checkState(page, 'saved-build-unlisted');
  await checkState(page, 'saved-build-unlisted-part', getControl(page, 'button', 'Corsair RM750e'));
});

test('the upload offer', async ({ page }) => {
  await createBuild(page, 'A very long name for a living room PC 4K', ANSWERS);
  await signIn(page, createEmail());
  await openTab(page, 'Saved');
  await checkReloadedState(page, 'saved-upload-offer', 'Upload 1 build');
});

test('Saved through each sync state', async ({ page, context }) => {
  const { headers } = await createSyncedBuild(page, 'Desk rig', ANSWERS);
  const build = await fetchBuild(page, headers);
  await createBuild(page, 'Living room 4K', {
    games: ['Fortnite'],
    resolution: '4K',
    caseName: 'NZXT H6 Flow',
  });
  await checkReloadedState(page, 'saved-list', 'Synced just now');

  await context.setOffline(true);
  await renameBuild(page, 'Desk rig', 'Study rig');
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await expect(getVisibleText(page, 'Renamed to')).toBeHidden();
  await checkState(page, 'saved-waiting');

  await putBuild(page, headers, { ...build, name: 'Loft rig' });
  await context.setOffline(false);
  await checkReloadedState(page, 'saved-conflict', 'Keep mine as a copy');

  await page.route(`${API_URL}/builds/*`, (route) =>
    route.fulfill({ status: 409, json: { code: 'build_limit_reached' } }),
  );
  await pressButton(page, 'Keep mine as a copy');
  await expect(getVisibleText(page, 'Your account is full')).toBeVisible();
  await checkReloadedState(page, 'saved-rejected', 'Your account is full');

  await page.request.post(`${API_URL}/auth/sign-out`, { headers });
  await checkReloadedState(page, 'saved-session-expired', 'Sign in again');
});

test('a long name without spaces', async ({ page }) => {
  const name = 'ChristmasGamingComputerForTheLoft2027WWW';
  await createBuild(page, name, ANSWERS);
  await checkReloadedState(page, 'saved-long-name', name);
  await expect(getBuildRow(page, name).getByText(/^£/)).toBeInViewport({ ratio: 1 });

  await getBuildRow(page, name).click();
  await pressButton(page, 'Edit');
  await expect(getControl(page, 'button', 'Cancel editing')).toBeVisible();
  await checkState(page, 'result-editing-long-name');
});
