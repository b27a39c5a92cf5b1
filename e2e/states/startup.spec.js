const { expect, test } = require('@playwright/test');

const { getControl, pressButton } = require('../support/buildFlow');
const { checkState } = require('../support/checkState');

async function checkHeadingState(page, heading, stateName) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await checkState(page, stateName);
}

test('splash', async ({ page }) => {
  await page.route('**/*.wasm', () => {});
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Starting Kitted' })).toBeVisible();
  await checkState(page, 'startup-splash');
});

test('catalogue loading', async ({ page }) => {
  await page.route('**/catalogue*', () => {});
  await page.goto('/');
  await expect(getControl(page, 'progressbar', 'Downloading')).toBeVisible();
  await checkState(page, 'startup-loading');
});

test('no catalogue', async ({ page }) => {
  await page.route('**/catalogue*', (route) => route.abort());
  await page.goto('/');
  await checkHeadingState(page, 'Connect once to download parts', 'startup-no-catalogue');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
});

test('a later step without games', async ({ page }) => {
  await page.goto('/result');
  await checkHeadingState(page, 'Pick a game first', 'startup-no-games');
});

test('storage unavailable', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await page.goto('/');
  await checkHeadingState(page, 'Kitted can’t open its storage', 'startup-storage-unavailable');
});

test('insecure address', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await page.goto('/');
  await checkHeadingState(page, 'Open the secure address', 'startup-insecure');
});

test('open in another tab', async ({ page, context }) => {
  await page.goto('/');
  await getControl(page, 'checkbox', 'Fortnite').click();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getControl(secondPage, 'checkbox', 'Fortnite')).toBeChecked();

  await page.bringToFront();
  await checkHeadingState(page, 'Kitted is open in another tab', 'startup-other-tab');
});

test('crash', async ({ page }) => {
  await page.goto('/');
  await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
  // Game search calls this while rendering.
  await page.evaluate(() => delete String.prototype.normalize);
  await page.getByRole('textbox', { name: 'Search games' }).fill('f');
  await checkHeadingState(page, 'Something went wrong', 'startup-crash');

  await pressButton(page, 'Restart');
  await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
});
