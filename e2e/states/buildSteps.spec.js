const { expect, test } = require('@playwright/test');

const flow = require('../support/buildFlow');
const { checkState } = require('../support/checkState');

const { answerTargets, continueToCase, getControl, getVisibleText, pressButton } = flow;

test.beforeEach(({ page }) => page.goto('/'));

test('Games', async ({ page }) => {
  await expect(getVisibleText(page, 'Pick at least one')).toBeVisible();
  await checkState(page, 'games-none-selected');

  await flow.selectGames(page, ['Cyberpunk 2077', 'Counter-Strike 2', 'Minecraft']);
  await checkState(page, 'games-selected');

  await page.getByRole('textbox', { name: 'Search games' }).fill('Minecraft');
  await checkState(page, 'games-without-benchmarks');

  await page.getByRole('textbox', { name: 'Search games' }).fill('Valorent');
  await expect(getVisibleText(page, 'No match')).toBeVisible();
  await checkState(page, 'games-no-match');
});

test('Add a game', async ({ page }) => {
  const nameField = page.getByRole('textbox', { name: 'Game name' });
  await pressButton(page, 'Add a game');
  await nameField.fill('F');
  await pressButton(page, 'Add game');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkState(page, 'games-add-error');

  await nameField.fill('Test Arena');
  await pressButton(page, 'Add game');
  await expect(getControl(page, 'checkbox', 'Test Arena')).toBeChecked();
  await checkState(page, 'games-custom');
});

test('selection limit', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2600 });
  for (let index = 0; index <= 30; index += 1) await page.getByRole('checkbox').nth(index).click();
  await expect(getVisibleText(page, 'You can pick up to 30 games')).toBeVisible();
  await checkState(page, 'games-limit');
});

test('Targets', async ({ page }) => {
  await answerTargets(page);
  await checkState(page, 'targets-auto');

  await getControl(page, 'switch', 'I’ll be streaming').click();
  await page.getByRole('textbox', { name: 'Budget (optional)' }).fill('1.7k');
  await expect(getVisibleText(page, 'over budget')).toBeVisible();
  await checkState(page, 'targets-streaming-over-budget');

  await getControl(page, 'radio', 'Scout').click();
  await checkState(page, 'targets-below-resolution', getControl(page, 'radio', 'Scout'));

  await getControl(page, 'button', '1080p').click();
  await getControl(page, 'switch', 'Integrated graphics').click();
  await checkState(page, 'targets-integrated', page.getByText('Screen resolution'));
});

test('Storage', async ({ page }) => {
  await answerTargets(page);
  await pressButton(page, 'Continue');
  await expect(getControl(page, 'radio', '2TB')).toBeChecked();
  await checkState(page, 'storage');
});

test('Case', async ({ page }) => {
  await answerTargets(page, { tier: 'Ascended' });
  await continueToCase(page);
  await expect(getVisibleText(page, 'Pick a case to continue')).toBeVisible();
  await checkState(page, 'case-none-selected');

  const swappedCase = getControl(page, 'radio', 'Fractal Design North,');
  await swappedCase.click();
  await checkState(page, 'case-shorter-card', swappedCase);
  await checkState(page, 'case-greyed-out', getControl(page, 'radio', 'NZXT H2 Flow'));
});
