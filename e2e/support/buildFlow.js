const { expect } = require('@playwright/test');

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Finds a control whose accessible name starts with `name`. */
function getControl(page, role, name) {
  return page.getByRole(role, { name: new RegExp(`^${escapeRegExp(name)}`) });
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Finds text on the current screen. Earlier screens stay in the document, hidden. */
function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

async function selectGames(page, names) {
  const searchField = page.getByRole('textbox', { name: 'Search games' });
  for (const name of names) {
    await searchField.fill(name);
    await getControl(page, 'checkbox', `${name},`).click();
  }
  await searchField.fill('');
}

/** Starts from the Games screen and stops on Targets with the given answers. */
async function answerTargets(page, answers = {}) {
  const { games = ['Cyberpunk 2077'], resolution, tier, switches = [], budget } = answers;
  await selectGames(page, games);
  await pressButton(page, 'Continue');
  await expect(page).toHaveURL('/targets');
  if (resolution) await getControl(page, 'button', resolution).click();
  if (tier) await getControl(page, 'radio', tier).click();
  for (const name of switches) await getControl(page, 'switch', name).click();
  if (budget) await page.getByRole('textbox', { name: 'Budget (optional)' }).fill(budget);
}

/** Goes from Targets to Case. */
async function continueToCase(page) {
  await pressButton(page, 'Continue');
  await expect(page).toHaveURL('/storage');
  await pressButton(page, 'Continue');
  await expect(page).toHaveURL('/case');
}

/** Goes from Targets to Result. */
async function continueToResult(page, caseName = 'NZXT H3 Flow') {
  await continueToCase(page);
  await getControl(page, 'radio', `${caseName},`).click();
  await pressButton(page, 'See my PC');
  await expect(page.getByRole('heading', { name: 'Parts', exact: true })).toBeVisible();
}

/** Opens the app and answers every question. */
async function openResult(page, answers = {}) {
  await page.goto('/');
  await answerTargets(page, answers);
  await continueToResult(page, answers.caseName);
}

/** Saves the build on Result. */
async function saveBuild(page, name) {
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Build name' }).fill(name);
  await pressButton(page, 'Save build');
  await expect(page.getByRole('button', { name: 'View saved' })).toBeVisible();
}

/** Returns the link that Result's share dialog copies. */
async function copyShareLink(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, 'Share');
  await getControl(page, 'button', 'Copy link').click();
  await expect(getVisibleText(page, 'Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

module.exports = {
  answerTargets,
  continueToCase,
  continueToResult,
  copyShareLink,
  getControl,
  getVisibleText,
  openResult,
  openTab,
  pressButton,
  saveBuild,
  selectGames,
};
