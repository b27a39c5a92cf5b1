const { expect, test } = require('@playwright/test');

const catalogue = require('../tests/fixtures/catalogue.json');
const {
  ASSISTANT_URL,
  askQuestion,
  continueToAssistant,
  getInput,
  getSampleReplies,
  getThread,
  openAssistant,
  stubNextResponse,
} = require('./support/assistantFlow');
const {
  answerTargets,
  continueToResult,
  getVisibleText,
  openTab,
  pressButton,
  saveBuild,
} = require('./support/buildFlow');
const { API_URL } = require('./support/environment');

const QUESTION = 'Is my power supply OK?';
const MARKDOWN_CHUNK_PATTERN = /\/MarkdownText-\w+\.js$/;

async function setAssistantFailure(request, shouldFail) {
  await expect(await request.put(`${API_URL}/dev/assistant`, { data: { shouldFail } })).toBeOK();
}

/** Asks a question, and returns the `buildSummary` of a request that the server answered. */
async function getAcceptedSummary(page) {
  const responsePromise = page.waitForResponse(ASSISTANT_URL);
  await askQuestion(page, QUESTION);
  const response = await responsePromise;
  expect(response.status(), await response.text()).toBe(200);
  return response.request().postDataJSON().buildSummary;
}

test.afterEach(({ request }) => setAssistantFailure(request, false));

test('offline, the input is disabled under the banner', async ({ page, context }) => {
  await openAssistant(page);

  await context.setOffline(true);

  await expect(
    page.getByText('Assistant needs an internet connection', { exact: true }),
  ).toBeVisible();
  await expect(getInput(page)).toBeDisabled();
});

test('a server error marks the message failed, and Retry resends it once', async ({
  page,
  request,
}) => {
  await openAssistant(page);
  await setAssistantFailure(request, true);
  await askQuestion(page, QUESTION);
  await expect(getThread(page).getByText('Not sent')).toBeVisible();

  await setAssistantFailure(request, false);
  await pressButton(page, 'Retry');

  await expect(getSampleReplies(page)).toHaveCount(1);
  await expect(getThread(page).getByText(QUESTION)).toHaveCount(1);
  await expect(getThread(page).getByText('Not sent')).toHaveCount(0);
});

test('the server answers with the figures of a build with a graphics card', async ({ page }) => {
  await openAssistant(page);

  const { checks } = await getAcceptedSummary(page);

  await expect(getThread(page).getByText(`${checks.power.drawW} W`, { exact: true })).toBeVisible();
});

test('the server accepts an integrated-graphics build', async ({ page }) => {
  await openAssistant(page, { resolution: '1080p', switches: ['Integrated graphics'] });

  expect((await getAcceptedSummary(page)).parts.gpu).toBeNull();
});

test('the server accepts a 30-game build with a custom game', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Search games' }).fill('Test Arena');
  await page.getByRole('button', { name: /^Add .*Test Arena/ }).click();
  await pressButton(page, 'Add game');
  await answerTargets(page, { games: catalogue.games.slice(0, 29).map(({ name }) => name) });
  await continueToResult(page);
  await continueToAssistant(page);

  const { games } = await getAcceptedSummary(page);

  expect(games).toHaveLength(30);
  expect(games[0]).toMatchObject({ name: 'Test Arena', isCustom: true });
});

test('Shift+Enter breaks the line and Enter sends', async ({ page }) => {
  await openAssistant(page);

  await getInput(page).pressSequentially('One');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Two');
  await expect(getInput(page)).toHaveValue('One\nTwo');
  await page.keyboard.press('Enter');

  await expect(getSampleReplies(page)).toHaveCount(1);
  await expect(getInput(page)).toHaveValue('');
  await expect(getInput(page)).toBeFocused();
});

test('the attachment and the thread follow a save and survive a reload', async ({ page }) => {
  await openAssistant(page);
  await askQuestion(page, QUESTION);
  await expect(getSampleReplies(page)).toHaveCount(1);
  await openTab(page, 'Build');
  await saveBuild(page, 'Desk rig');
  await openTab(page, 'Assistant');
  await expect(page).toHaveURL(/\/assistant\?buildId=/);

  await page.reload();

  await expect(getVisibleText(page, 'Desk rig', { exact: true })).toBeVisible();
  await expect(getThread(page).getByText(QUESTION)).toBeVisible();
});

test('a long thread returns to its newest message after a question', async ({ page }) => {
  await openAssistant(page);
  for (let index = 0; index < 8; index += 1) await askQuestion(page, `Question ${index}`);
  await getThread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(getThread(page).getByText('Question 0')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await stubNextResponse(page, { json: { text: 'Newest reply' } });
  await askQuestion(page, QUESTION);

  await expect(getThread(page).getByText('Newest reply')).toBeInViewport();
});

test('a reply creates no image, link or HTML element', async ({ page }) => {
  await openAssistant(page);
  const text =
    '![Case](/icons/icon-192.png) [Shop](/saved) <img src="/icons/icon-192.png"> **End**';
  await stubNextResponse(page, { json: { text } });

  await askQuestion(page, QUESTION);

  await expect(getThread(page).getByText('End', { exact: true })).toBeVisible();
  await expect(getThread(page).locator('img, a, [role="link"]')).toHaveCount(0);
});

test('a reply is plain text when the Markdown chunk fails to load', async ({ page }) => {
  await page.route(MARKDOWN_CHUNK_PATTERN, (route) => route.abort());
  await openAssistant(page);
  await stubNextResponse(page, { json: { text: 'About **495 W**' } });

  await askQuestion(page, QUESTION);

  await expect(getThread(page).getByText('About **495 W**')).toBeVisible();
});
