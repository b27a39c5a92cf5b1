const { randomUUID } = require('node:crypto');
const { expect } = require('@playwright/test');

const {
  getControl,
  getVisibleText,
  openResult,
  openTab,
  pressButton,
  saveBuild,
} = require('./buildFlow');
const { API_URL } = require('./environment');

/** Tests share one database, so each takes an address of its own. */
const createEmail = () => `sam-${randomUUID().slice(0, 8)}@example.com`;

const getBuildRow = (page, name) => getControl(page, 'button', `${name},`);

const getCodeField = (page) => page.getByRole('textbox', { name: 'Sign-in code' });

/** Submits the address on the Sign in screen. */
async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Send code');
}

async function readCode(page, email) {
  await expect(getCodeField(page)).toBeVisible();
  const response = await page.request.get(`${API_URL}/dev/mail`, { params: { email } });
  return (await response.json()).code;
}

/** Signs in from any tab, and returns the headers that authorise requests as this session. */
async function signIn(page, email) {
  await openTab(page, 'Account');
  await pressButton(page, 'Sign in');
  await submitEmail(page, email);
  const code = await readCode(page, email);
  const verification = page.waitForResponse(`${API_URL}/auth/verify`);
  await getCodeField(page).fill(code);
  const { accessToken } = await (await verification).json();
  await expect(getVisibleText(page, 'Last synced today')).toBeVisible();
  return { Authorization: `Bearer ${accessToken}` };
}

/** Opens the app, saves a build and stops on the Saved list. */
async function createBuild(page, name, answers) {
  await openResult(page, answers);
  await saveBuild(page, name);
  await openTab(page, 'Saved');
  await expect(getBuildRow(page, name)).toBeVisible();
}

/** Signs in with a new address and saves a build. Returns `{email, headers}` once it has synced. */
async function createSyncedBuild(page, name, answers) {
  const email = createEmail();
  await page.goto('/');
  const headers = await signIn(page, email);
  await createBuild(page, name, answers);
  await expect(getVisibleText(page, 'Synced just now')).toBeVisible();
  return { email, headers };
}

/** Renames a build, starting and ending on the Saved list. */
async function renameBuild(page, name, newName) {
  await getBuildRow(page, name).click();
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Build name' }).fill(newName);
  await pressButton(page, 'Save name');
  await pressButton(page, 'Back');
}

/** Deletes a build, starting and ending on the Saved list. */
async function deleteBuild(page, name) {
  await getBuildRow(page, name).click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete build');
}

/** Returns the account's first build on the server, as a PUT body. */
async function fetchBuild(page, headers) {
  const response = await page.request.get(`${API_URL}/builds?since=0`, { headers });
  const { ownerId, ...build } = (await response.json()).builds[0];
  return build;
}

/** Stores `build` on the server as the latest edit of another device. */
async function putBuild(page, headers, build) {
  const updatedAt = new Date().toISOString();
  const data = { ...build, updatedAt, editTimes: { [randomUUID()]: updatedAt } };
  await expect(await page.request.put(`${API_URL}/builds/${build.id}`, { headers, data })).toBeOK();
}

/** Reloads the page with a catalogue, served to it alone, whose parts are `changeParts(parts)`. */
async function reloadWithParts(page, changeParts) {
  const catalogue = await (await page.request.get(`${API_URL}/catalogue`)).json();
  const json = { ...catalogue, version: randomUUID(), parts: changeParts(catalogue.parts) };
  await page.route(`${API_URL}/catalogue*`, (route) => route.fulfill({ json }));
  await page.reload();
}

module.exports = {
  createBuild,
  createEmail,
  createSyncedBuild,
  deleteBuild,
  fetchBuild,
  getBuildRow,
  getCodeField,
  putBuild,
  readCode,
  reloadWithParts,
  renameBuild,
  signIn,
  submitEmail,
};
