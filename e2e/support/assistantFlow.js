const { expect } = require('@playwright/test');

const { openResult, pressButton } = require('./buildFlow');
const { API_URL } = require('./environment');

const ASSISTANT_URL = `${API_URL}/assistant`;

const getInput = (page) => page.getByRole('textbox', { name: 'Ask about this build' });

const getThread = (page) => page.getByRole('region', { name: 'Messages' });

/** Finds the notice that ends each of the fake chat model's replies. */
const getSampleReplies = (page) => getThread(page).getByText('Sample reply');

/** Goes from Result to Assistant. */
async function continueToAssistant(page) {
  await pressButton(page, 'Ask assistant');
  await expect(page.getByRole('heading', { name: 'Ask about this PC' })).toBeVisible();
}

/** Answers every Build question and opens Assistant with the draft attached. */
async function openAssistant(page, answers) {
  await openResult(page, answers);
  await continueToAssistant(page);
}

async function askQuestion(page, text) {
  await getInput(page).fill(text);
  await pressButton(page, 'Send');
}

/** Answers the page's next question with `response`, as `route.fulfill` takes it. */
function stubNextResponse(page, { headers, ...response }) {
  const exposedHeaders = { 'Access-Control-Expose-Headers': 'Retry-After', ...headers };
  return page.route(
    ASSISTANT_URL,
    (route) => route.fulfill({ ...response, headers: exposedHeaders }),
    {
      times: 1,
    },
  );
}

module.exports = {
  ASSISTANT_URL,
  askQuestion,
  continueToAssistant,
  getInput,
  getSampleReplies,
  getThread,
  openAssistant,
  stubNextResponse,
};
