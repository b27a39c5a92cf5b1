const { expect, test } = require('@playwright/test');

const {
  copyShareLink,
  getControl,
  getVisibleText,
  openResult,
  pressButton,
} = require('../support/buildFlow');
const { checkState } = require('../support/checkState');

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('Result', async ({ page }) => {
  await openResult(page, {
    games: ['Cyberpunk 2077', 'Counter-Strike 2', 'Elden Ring', 'Minecraft'],
    caseName: 'Fractal Design North',
  });
  await expect(getVisibleText(page, 'No benchmark data')).toBeVisible();
  await checkState(page, 'result');
  await checkState(page, 'result-parts', getHeading(page, 'Parts'));
  await checkState(page, 'result-checks', getHeading(page, 'Everything fits together'));
  await checkState(page, 'result-extras', getHeading(page, 'What else you’ll need'));
  await checkState(page, 'result-first-start', getHeading(page, 'When you first switch on'));
});

test('Result dialogs', async ({ page }) => {
  await openResult(page);
  const openers = {
    part: getControl(page, 'button', 'Corsair RM750e'),
    sources: getControl(page, 'button', 'Sources'),
    name: getControl(page, 'button', 'Save'),
    share: getControl(page, 'button', 'Share'),
    replace: getControl(page, 'button', 'Start a new build'),
  };
  for (const [name, opener] of Object.entries(openers)) {
    await opener.click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await checkState(page, `result-${name}-dialog`);
    await pressButton(page, 'Close');
  }
});

test('Result with integrated graphics', async ({ page }) => {
  await openResult(page, {
    games: ['Fortnite', 'Valorant'],
    resolution: '1080p',
    switches: ['Integrated graphics'],
  });
  await expect(getVisibleText(page, 'None (integrated graphics)')).toBeVisible();
  await checkState(page, 'result-integrated');
});

test('Result with a swapped card', async ({ page }) => {
  await openResult(page, { tier: 'Ascended', caseName: 'Fractal Design North' });
  await expect(getVisibleText(page, 'We swapped in')).toBeVisible();
  await checkState(page, 'result-swapped-card');
});

test('Result over budget, and Compare', async ({ page }) => {
  await openResult(page, {
    games: ['Fortnite', 'Call of Duty: Warzone'],
    resolution: '4K',
    budget: '1500',
  });
  await checkState(page, 'result-over-budget');
  await pressButton(page, 'Compare tiers');
  await expect(getControl(page, 'radio', 'Overlord')).toBeChecked();
  await checkState(page, 'compare');
});

test('a tier that does not fit the case', async ({ page }) => {
  await openResult(page, { tier: 'Raider', caseName: 'Fractal Design Terra' });
  await pressButton(page, 'Compare tiers');
  await checkState(page, 'compare-no-fit', getControl(page, 'radio', 'Raider'));

  await getControl(page, 'radio', 'Vanguard').click();
  await expect(page).toHaveURL('/case');
  await checkState(page, 'case-pick-another');
  await page.goto('/result');
  await expect(getHeading(page, 'Pick another case')).toBeVisible();
  await checkState(page, 'result-pick-another-case');
});

test('shared links', async ({ page }) => {
  await openResult(page);
  const url = await copyShareLink(page);

  await page.goto(url);
  await expect(page.getByRole('button', { name: 'Make it mine' })).toBeVisible();
  await checkState(page, 'shared-build');

  await page.goto(url.slice(0, -4));
  await expect(getHeading(page, 'This link is damaged')).toBeVisible();
  await checkState(page, 'shared-damaged');
});
