const { expect, test } = require('@playwright/test');

const catalogue = require('../tests/fixtures/catalogue.json');
const flow = require('./support/buildFlow');

const { answerTargets, getControl, getVisibleText, openResult, pressButton } = flow;
const INTEGRATED = { resolution: '1080p', tier: 'Scout', switches: ['Integrated graphics'] };

const getTotal = (page) => page.getByRole('status').filter({ hasText: 'Estimated total' });

test('recommends Vanguard with eight parts and three passed checks at 1440p', async ({ page }) => {
  await openResult(page, { resolution: '1440p' });

  await expect(getTotal(page)).toContainText(/Vanguard£2,201/);
  await expect(getControl(page, 'link', 'Buy ')).toHaveCount(8);
  await expect(page.getByRole('img', { name: /passed$/ })).toHaveCount(3);
});

test('raises Auto to Overlord and takes 10% off when streaming', async ({ page }) => {
  const { avgFps } = catalogue.benchmarks.find(
    ({ gameId, gpuId, resolution }) =>
      gameId === 'cyberpunk-2077' && gpuId === 'inno3d-x3-rtx-5080' && resolution === '1440p',
  );
  await openResult(page, { resolution: '1440p', switches: ['I’ll be streaming'] });

  await expect(getTotal(page)).toContainText('Overlord');
  await expect(getControl(page, 'button', 'Cyberpunk 2077,')).toContainText(
    `~${Math.round(avgFps * 0.9)} fps`,
  );
});

test('drops the graphics card for the APU, at £863 instead of £1,402', async ({ page }) => {
  await openResult(page, INTEGRATED);

  await expect(getVisibleText(page, 'None (integrated graphics)')).toBeVisible();
  await expect(getVisibleText(page, 'AMD Ryzen 5 8600G')).toBeVisible();
  await expect(getTotal(page)).toContainText('£863');
});

test('hides integrated graphics on Raider and turns the mode off', async ({ page }) => {
  const igpuSwitch = getControl(page, 'switch', 'Integrated graphics');
  await page.goto('/');
  await answerTargets(page, INTEGRATED);

  await getControl(page, 'radio', 'Raider').click();
  await expect(igpuSwitch).toBeHidden();
  await getControl(page, 'radio', 'Scout').click();
  await expect(igpuSwitch).not.toBeChecked();
});

test('greys out a case that is too short for the graphics card', async ({ page }) => {
  await page.goto('/');
  await answerTargets(page, { tier: 'Ascended' });
  await flow.continueToCase(page);

  const terra = getControl(page, 'radio', 'Fractal Design Terra');
  await expect(terra).toBeDisabled();
  await expect(terra).toContainText('Graphics card is 329.7 mm long; this case takes 322 mm');
});

test('shows "No benchmark data" for a custom game', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Add a game');
  await page.getByRole('textbox', { name: 'Game name' }).fill('Test Arena');
  await pressButton(page, 'Add game');
  await pressButton(page, 'Continue');
  await flow.continueToResult(page);

  await expect(page.getByRole('main')).toContainText(/Test ArenaAdded by youNo benchmark data/);
});

test('opens a part’s link in a new window', async ({ page, context }) => {
  const { affiliateUrl } = catalogue.parts.find((part) => part.id === 'amd-ryzen-7-9800x3d');
  await context.route(affiliateUrl, (route) => route.fulfill({ body: 'Retailer' }));
  await openResult(page);

  const retailerPage = context.waitForEvent('page');
  await getControl(page, 'link', 'Buy AMD Ryzen 7').click();
  await expect(await retailerPage).toHaveURL(affiliateUrl);
});

test('shows the tier within a £1,500 budget and its 4K framerates first', async ({ page }) => {
  const games = ['Fortnite', 'Call of Duty: Warzone'];
  await openResult(page, { games, resolution: '4K', budget: '£1,500' });

  await expect(
    getVisibleText(
      page,
      /Scout .* within your budget, at £1,402: .*Warzone ~30 fps.*~35 fps at 4K/,
    ),
  ).toBeInViewport();
  await expect(getControl(page, 'link', 'Buy ').first()).not.toBeInViewport();
});

test('points out that Scout runs two esports games for £800 less', async ({ page }) => {
  await openResult(page, { games: ['Valorant', 'Counter-Strike 2'], resolution: '1440p' });

  await expect(getTotal(page)).toContainText('Vanguard');
  await expect(getVisibleText(page, 'Scout does the job for £800 less')).toBeInViewport();
});

test('offers the highest tier that fits a Mini-ITX case', async ({ page }) => {
  await page.goto('/');
  await answerTargets(page, { resolution: '4K', switches: ['I’ll be streaming'] });
  await flow.continueToCase(page);
  await expect(getControl(page, 'radio', 'NZXT H2 Flow')).toContainText('this case takes 75 mm');

  const offer = getControl(page, 'button', 'Switch to Raider, £1,805');
  await expect(offer).toContainText('Cyberpunk 2077 ~51 fps at 4K');
  await offer.click();
  await pressButton(page, 'See my PC');
  await expect(getTotal(page)).toContainText(/Raider£1,805/);
});

test('reopens a copied link in another browser', async ({ page, browser }) => {
  await openResult(page, { tier: 'Raider' });
  const url = await flow.copyShareLink(page);

  const otherPage = await browser.newPage();
  await otherPage.goto(url);
  await pressButton(otherPage, 'Make it mine');
  await expect(otherPage).toHaveURL('/result');
  await expect(getTotal(otherPage)).toContainText(/Raider£1,638/);
  await otherPage.close();
});
