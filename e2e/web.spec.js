const { appendFileSync, readFileSync, writeFileSync } = require('node:fs');
const { execFileSync } = require('node:child_process');
const { expect, test } = require('@playwright/test');

const flow = require('./support/buildFlow');
const { WEB_BUILD_DIRECTORY } = require('./support/environment');

const { getControl, getVisibleText, openResult, pressButton } = flow;
const MAX_TAB_PRESS_COUNT = 150;

/** Presses Tab until `control` has focus, then presses `key`. */
async function activateByKeyboard(page, control, key) {
  await control.waitFor();
  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

test('gives each step an address and a title, with a working Back', async ({ page }) => {
  await openResult(page);
  await expect(page).toHaveTitle('Your PC · Kitted');

  await page.goBack();
  await expect(page).toHaveURL('/case');
  await expect(page).toHaveTitle('Case · Kitted');
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Your PC' })).toBeVisible();
});

test('restores the draft and the earlier steps after a reload', async ({ page }) => {
  await openResult(page, { tier: 'Raider' });
  await page.reload();
  await expect(getVisibleText(page, 'AMD Ryzen 5 9600X')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getControl(page, 'radio', 'NZXT H3 Flow')).toBeChecked();
});

test('shows the first screen before the icon font arrives', async ({ page }) => {
  await page.route('**/MaterialCommunityIcons*', () => {});
  await page.goto('/', { waitUntil: 'domcontentloaded' });

  await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
});

test('builds and saves a PC by keyboard alone', async ({ page }) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  await page.goto('/');
  await activateByKeyboard(page, page.getByRole('textbox', { name: 'Search games' }), 'v');
  await activateByKeyboard(page, getControl(page, 'checkbox', 'Valorant'), 'Space');
  await activateByKeyboard(page, getButton('Continue'), 'Enter');
  await activateByKeyboard(page, getControl(page, 'button', '4K'), 'Enter');
  await activateByKeyboard(page, getControl(page, 'switch', 'I’ll be streaming'), 'Space');
  await activateByKeyboard(page, getControl(page, 'radio', 'Raider'), 'Space');
  await activateByKeyboard(page, getButton('Continue'), 'Enter');
  await activateByKeyboard(page, getControl(page, 'radio', '4TB'), 'Space');
  await activateByKeyboard(page, getButton('Continue'), 'Enter');
  await activateByKeyboard(page, getControl(page, 'radio', 'Phanteks XT Pro'), 'Space');
  await activateByKeyboard(page, getButton('See my PC'), 'Enter');
  await expect(getVisibleText(page, '4K · 4TB · streaming')).toBeVisible();
  await activateByKeyboard(page, getButton('Save'), 'Enter');
  await expect(page.getByRole('textbox', { name: 'Build name' })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(getVisibleText(page, 'Saved “Raider 4K”')).toBeVisible();
});

test('moves the focus to the title of the next step', async ({ page }) => {
  await page.goto('/');
  await flow.answerTargets(page);

  await expect(page.getByRole('heading', { name: 'Targets' })).toBeFocused();
});

test('returns the focus to the button that opened a dialog', async ({ page }) => {
  await openResult(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeFocused();
});

test('closes a dialog from any point of an enlarged window', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Add a game');
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.mouse.click(1200, 400);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('keeps keyboard focus out of a hidden tab', async ({ page }) => {
  await page.goto('/');
  await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
  await flow.openTab(page, 'Saved');

  await expect(page.getByPlaceholder('Search games')).toBeHidden();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
  });

  test('has a manifest without installability errors', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

    // Playwright's contexts are private windows, from which no site can be installed.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });

  test('builds a PC offline after one visit', async ({ page, context }) => {
    await context.setOffline(true);
    await openResult(page);

    await expect(getVisibleText(page, 'Prices last updated 25 Sept 2026')).toBeVisible();
  });

  test('offers a new release to a returning user', async ({ page }) => {
    const indexPath = `${WEB_BUILD_DIRECTORY}/index.html`;
    const originalIndex = readFileSync(indexPath);
    const buildServiceWorker = () =>
      execFileSync(process.execPath, ['scripts/buildServiceWorker.mjs', WEB_BUILD_DIRECTORY]);
    appendFileSync(indexPath, '<template id="next-release"></template>');
    try {
      buildServiceWorker();
      await page.reload();
      await pressButton(page, 'Update now');
      await expect(page.locator('#next-release')).toBeAttached();
    } finally {
      writeFileSync(indexPath, originalIndex);
      buildServiceWorker();
    }
  });
});
