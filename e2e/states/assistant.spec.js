const { expect, test } = require('@playwright/test');

const {
  ASSISTANT_URL,
  askQuestion,
  continueToAssistant,
  getInput,
  getSampleReplies,
  getThread,
  openAssistant,
  stubNextResponse,
} = require('../support/assistantFlow');
const { getControl, openResult, openTab, pressButton, saveBuild } = require('../support/buildFlow');
const { checkState } = require('../support/checkState');

const OFFLINE_BANNER = 'Assistant needs an internet connection';
const FORMATTED_REPLY = [
  '## Your options',
  '| Part | Draw |\n|---|---|\n| Processor | 120 W |\n| Graphics card | **300 W** |',
  '1. Open the `BIOS`.  \nIt takes a moment.\n2. Turn on *EXPO*.',
  '> Read [the manual](/manual) first.',
].join('\n\n');
const FAILURES = [
  { name: 'failed', status: 502, code: 'assistant_failed', cause: 'couldn’t answer' },
  { name: 'refused', status: 502, code: 'assistant_refused', cause: 'another way' },
  {
    name: 'rate-limited',
    status: 429,
    code: 'rate_limited',
    cause: 'about 20 minutes',
    headers: { 'Retry-After': '1200' },
  },
  { name: 'unavailable', status: 503, code: 'assistant_unavailable', cause: 'isn’t available' },
];

test('Assistant without a build', async ({ page, context }) => {
  await page.goto('/assistant');
  await expect(getControl(page, 'button', 'Start building')).toBeVisible();
  await checkState(page, 'assistant-no-build');

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await checkState(page, 'assistant-no-build-offline');
});

test('Assistant conversation', async ({ page, context }) => {
  await openAssistant(page, { caseName: 'Fractal Design North' });
  await checkState(page, 'assistant-empty');

  const routePromise = new Promise((resolve) => page.route(ASSISTANT_URL, resolve, { times: 1 }));
  await pressButton(page, 'Is the power supply big enough?');
  await expect(page.getByText('Thinking…')).toBeVisible();
  await checkState(page, 'assistant-sending');

  await (await routePromise).continue();
  await expect(getSampleReplies(page)).toBeVisible();
  await checkState(page, 'assistant-reply');

  await stubNextResponse(page, { json: { text: FORMATTED_REPLY } });
  await askQuestion(page, 'What uses the most electricity?');
  await expect(getThread(page).getByText('Your options')).toBeVisible();
  await checkState(page, 'assistant-formatted-reply');

  await getInput(page).fill('Is it quiet? '.repeat(80));
  await checkState(page, 'assistant-too-long');

  await getInput(page).clear();
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await checkState(page, 'assistant-offline');
});

test('Assistant failures', async ({ page }) => {
  await openAssistant(page);
  for (const [index, { name, status, code, cause, headers }] of FAILURES.entries()) {
    await stubNextResponse(page, { status, headers, json: { code, message: code } });
    if (index === 0) await askQuestion(page, 'What monitor should I get?');
    else await pressButton(page, 'Retry');
    await expect(getThread(page).getByText(cause)).toBeVisible();
    await checkState(page, `assistant-${name}`);
  }
});

test('Assistant build picker', async ({ page }) => {
  await openResult(page);
  await saveBuild(page, 'The living room PC for the whole family');
  await pressButton(page, 'Back');
  await getControl(page, 'radio', 'Fractal Design North,').click();
  await pressButton(page, 'See my PC');
  await continueToAssistant(page);

  await pressButton(page, 'Change build');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(2);
  await checkState(page, 'assistant-picker');
});

test('Assistant with long words and a changed build', async ({ page }) => {
  const name = 'ChristmasGamingComputerForTheLoft2027WWW';
  await openAssistant(page);
  await stubNextResponse(page, { json: { text: `${name}${name}` } });
  await askQuestion(page, name);
  await expect(getThread(page).getByText(`${name}${name}`)).toBeInViewport({ ratio: 1 });

  await openTab(page, 'Build');
  await pressButton(page, 'Back');
  await getControl(page, 'radio', 'Fractal Design North,').click();
  await pressButton(page, 'See my PC');
  await saveBuild(page, name);
  await openTab(page, 'Assistant');
  await expect(page.getByText('Build changed to')).toBeVisible();
  await expect(page.getByText(`Saved “${name}”`)).toBeHidden();
  await checkState(page, 'assistant-build-changed');

  await pressButton(page, 'Change build');
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkState(page, 'assistant-picker-long-name');
});
