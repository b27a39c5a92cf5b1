const { expect, test } = require('@playwright/test');

const {
  createBuild,
  deleteBuild,
  getBuildRow,
  reloadWithParts,
  renameBuild,
} = require('./support/accountFlow');
const {
  getControl,
  getVisibleText,
  openTab,
  pressButton,
  saveBuild,
} = require('./support/buildFlow');

const EMPTY_TITLE = 'No saved builds yet';

const getBuildRows = (page) => page.getByRole('button', { name: /, Updated today$/ });

/** In a window this tall, the virtualised list renders all of its rows. */
async function expectRowCount(page, rowCount) {
  await page.setViewportSize({ width: 390, height: 4500 });
  await expect(getBuildRows(page)).toHaveCount(rowCount);
}

test('Saved is empty on a fresh install, with a button that opens the game picker', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Saved');
  await expect(getVisibleText(page, EMPTY_TITLE)).toBeVisible();

  await pressButton(page, 'Start building');
  await expect(page.getByRole('textbox', { name: 'Search games' })).toBeVisible();
});

test('a confirmed deletion removes the build and brings back the empty state', async ({ page }) => {
  await createBuild(page, 'Desk rig');
  await deleteBuild(page, 'Desk rig');

  await expect(getVisibleText(page, EMPTY_TITLE)).toBeVisible();
  await expect(getBuildRows(page)).toHaveCount(0);
});

test('a build renamed offline keeps its name after a reload', async ({ page, context }) => {
  await createBuild(page, 'Desk rig');
  await context.setOffline(true);
  await renameBuild(page, 'Desk rig', '<b>Loft</b> & rig');
  await context.setOffline(false);
  await page.reload();

  await expect(getVisibleText(page, '<b>Loft</b> & rig')).toBeVisible();
});

test('30 guest builds survive a reload, a second tab and Use here', async ({ page, context }) => {
  test.slow();
  await createBuild(page, 'Desk rig');
  for (let buildCount = 1; buildCount < 30; buildCount += 1) {
    await getBuildRows(page).first().click();
    await pressButton(page, 'Duplicate');
    await expect(page).toHaveURL('/saved');
  }
  let hasShownEmptyState = false;
  await context.exposeFunction('reportEmptyState', () => (hasShownEmptyState = true));
  await context.addInitScript((title) => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes(title)) window.reportEmptyState();
    }).observe(document, { childList: true, subtree: true });
  }, EMPTY_TITLE);

  await page.reload();
  await expectRowCount(page, 30);

  const secondTab = await context.newPage();
  await secondTab.goto('/saved');
  await expectRowCount(secondTab, 30);

  await page.bringToFront();
  await pressButton(page, 'Use here');
  await expectRowCount(page, 30);
  await expect(getVisibleText(secondTab, 'Kitted is open in another tab')).toBeVisible();
  expect(hasShownEmptyState).toBe(false);
});

test('a dropped part keeps its name and price, and Edit replaces it', async ({ page }) => {
  await createBuild(page, 'Desk rig');
  await getBuildRow(page, 'Desk rig').click();
  await reloadWithParts(page, (parts) => parts.filter(({ id }) => id !== 'nzxt-h3-flow'));

  await expect(getControl(page, 'button', 'NZXT H3 Flow')).toContainText('No longer listed');
  await expect(getVisibleText(page, '£45', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, '£2,201', { exact: true })).toHaveCount(2);

  await pressButton(page, 'Edit');
  await pressButton(page, 'See cases');
  await getControl(page, 'radio', 'Phanteks XT Pro,').click();
  await pressButton(page, 'See my PC');
  await saveBuild(page, 'Desk rig');
  await pressButton(page, 'View saved');
  await expect(getControl(page, 'button', 'Phanteks XT Pro')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getBuildRows(page)).toHaveCount(1);
});

test('Saved reopens on its list after the viewed build is deleted', async ({ page }) => {
  await createBuild(page, 'Desk rig');
  await openTab(page, 'Build');
  await pressButton(page, 'View saved');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete build');
  await pressButton(page, 'Start building');
  await openTab(page, 'Saved');

  await expect(getVisibleText(page, EMPTY_TITLE)).toBeVisible();
  await expect(page).toHaveURL('/saved');
});
