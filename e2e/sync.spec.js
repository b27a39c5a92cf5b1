const { randomUUID } = require('node:crypto');
const { expect, test: baseTest } = require('@playwright/test');

const {
  createBuild,
  createEmail,
  createSyncedBuild,
  deleteBuild,
  fetchBuild,
  getBuildRow,
  putBuild,
  renameBuild,
  signIn,
} = require('./support/accountFlow');
const {
  continueToResult,
  getVisibleText,
  openTab,
  pressButton,
  saveBuild,
} = require('./support/buildFlow');

const test = baseTest.extend({
  /** A page in a second browser context, which shares no storage with `page`. */
  async otherDevice({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

async function openSavedAs(page, email) {
  await page.goto('/');
  await signIn(page, email);
  await openTab(page, 'Saved');
}

test('a build appears on a second device with the same total', async ({ page, otherDevice }) => {
  const { email } = await createSyncedBuild(page, 'Desk rig');
  await openSavedAs(otherDevice, email);

  await expect(getBuildRow(page, 'Desk rig')).toContainText('£2,201');
  await expect(getBuildRow(otherDevice, 'Desk rig')).toContainText('£2,201');
});

test('a save, a rename and a deletion reach an open device without a reload', async ({
  page,
  otherDevice,
}) => {
  const email = createEmail();
  await openSavedAs(otherDevice, email);
  await openSavedAs(page, email);

  await createBuild(page, 'Desk rig');
  await expect(getBuildRow(otherDevice, 'Desk rig')).toBeVisible();
  await renameBuild(page, 'Desk rig', 'Loft rig');
  await getBuildRow(otherDevice, 'Loft rig').click();
  await deleteBuild(page, 'Loft rig');
  await expect(getVisibleText(otherDevice, 'This build isn’t here')).toBeVisible();
});

test('an uploaded guest build shows its custom game on a second device', async ({
  page,
  otherDevice,
}) => {
  await page.goto('/');
  await pressButton(page, 'Add a game');
  await page.getByRole('dialog').getByRole('textbox').fill('Test Arena');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Continue');
  await expect(page).toHaveURL('/targets');
  await continueToResult(page);
  await saveBuild(page, 'Desk rig');
  const email = createEmail();
  await signIn(page, email);
  await pressButton(page, 'Upload 1 build');

  await openSavedAs(otherDevice, email);
  await getBuildRow(otherDevice, 'Desk rig').click();
  await expect(getVisibleText(otherDevice, 'Test Arena', { exact: true })).toBeVisible();
});

test('an offline edit that loses a conflict can be kept on both devices', async ({
  page,
  context,
  otherDevice,
}) => {
  const { email } = await createSyncedBuild(page, 'Desk rig');
  await openSavedAs(otherDevice, email);
  await context.setOffline(true);
  await renameBuild(page, 'Desk rig', 'Mine');
  await renameBuild(otherDevice, 'Desk rig', 'Theirs');
  await expect(getVisibleText(otherDevice, 'Synced just now')).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, 'Keep mine as a copy');

  for (const device of [page, otherDevice]) {
    await expect(getBuildRow(device, 'Theirs')).toBeVisible();
    await expect(getBuildRow(device, 'Mine (copy)')).toBeVisible();
  }
});

test('a full account scrolls with few rows mounted, and rejects one more build', async ({
  page,
}) => {
  test.slow();
  const { headers } = await createSyncedBuild(page, 'Desk rig');
  const build = await fetchBuild(page, headers);
  await page.goto('about:blank');
  for (let index = 1; index < 1000; index += 1) {
    await putBuild(page, headers, { ...build, id: randomUUID(), name: `Rig ${index}` });
  }
  await page.goto('/saved');
  await getBuildRow(page, 'Rig 999').click();
  await pressButton(page, 'Duplicate');
  await expect(getVisibleText(page, 'Your account is full')).toBeVisible();

  await getBuildRow(page, 'Rig 998').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(getBuildRow(page, 'Rig 900')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await page.getByRole('button', { name: /^Rig / }).count()).toBeLessThan(60);
});
