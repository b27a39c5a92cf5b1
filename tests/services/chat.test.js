import { createBuildSummary } from '../../utils/createBuildSummary';
import { createBuildContent } from '../support/createBuildContent';
import { ASSISTANT_REPLY, createErrorResponse } from '../support/createFakeServer';
import { flushPromises, startDevice, startSignedInDevice } from '../support/startDevice';

const ROUTE = 'POST /assistant';
const buildSummary = createBuildSummary(createBuildContent());

let device;
let server;
let draftId;

async function askQuestion(text, buildId = draftId) {
  await device.sendMessage({ buildId, text, buildSummary });
  await flushPromises();
}

async function askFailingQuestion(text) {
  const restoreRoute = server.failRoute(ROUTE, 429, 'rate_limited', { 'Retry-After': '60' });
  await askQuestion(text);
  restoreRoute();
  return (await device.listMessages(draftId)).at(-1);
}

const listTexts = async (buildId) => (await device.listMessages(buildId)).map(({ text }) => text);
const getSentTexts = () =>
  server
    .getRequests(ROUTE)
    .at(-1)
    .body.messages.map(({ text }) => text);

beforeEach(async () => {
  device = await startSignedInDevice();
  ({ server } = device.services);
  draftId = device.store.getState().draft.id;
  await device.draftWriter.persistDraft();
});

test('sends the summary with the question and stores the reply', async () => {
  await askQuestion('Question');

  expect(server.getRequests(ROUTE)[0].body).toEqual({
    buildSummary,
    messages: [{ role: 'user', text: 'Question' }],
  });
  expect(await device.listMessages(draftId)).toMatchObject([
    { role: 'user', text: 'Question', status: 'done' },
    { role: 'assistant', text: ASSISTANT_REPLY, status: 'done' },
  ]);
});

test('stores the code of a failure', async () => {
  expect(await askFailingQuestion('Question')).toMatchObject({
    status: 'failed',
    failureCode: 'rate_limited',
    retryAfterSeconds: 60,
  });
});

test('resends a failed message once when Retry is pressed twice', async () => {
  const { id: messageId } = await askFailingQuestion('Question');

  await Promise.all([1, 2].map(() => device.retryMessage({ messageId, buildSummary })));
  await flushPromises();

  expect(await device.listMessages(draftId)).toMatchObject([
    { id: messageId, status: 'done', failureCode: null },
    { text: ASSISTANT_REPLY },
  ]);
});

test('dates a retried message by its latest attempt', async () => {
  const { id: messageId, createdAt } = await askFailingQuestion('Question');
  const retryTimeMs = Date.parse(createdAt) + 60_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(retryTimeMs);

  await device.retryMessage({ messageId, buildSummary });
  clock.mockRestore();

  const [question] = await device.listMessages(draftId);
  expect(Date.parse(question.createdAt)).toBe(retryTimeMs);
});

test('moves a retried message below later ones', async () => {
  const { id: messageId } = await askFailingQuestion('First');
  await askQuestion('Second');

  await device.retryMessage({ messageId, buildSummary });
  await flushPromises();

  expect(await listTexts(draftId)).toEqual(['Second', ASSISTANT_REPLY, 'First', ASSISTANT_REPLY]);
});

test('leaves other failed messages out of a request', async () => {
  await askFailingQuestion('First');
  await askQuestion('Second');

  expect(getSentTexts()).toEqual(['Second']);
});

test('leaves messages about another PC out of a request', async () => {
  await askQuestion('First');
  const changedSummary = { ...buildSummary, parts: { ...buildSummary.parts, gpu: null } };
  await device.sendMessage({ buildId: draftId, text: 'Second', buildSummary: changedSummary });
  await flushPromises();

  expect(getSentTexts()).toEqual(['Second']);
});

test('sends the last 10 messages', async () => {
  for (const text of '1234567') await askQuestion(text);

  expect(getSentTexts()).toEqual([...'34567'].flatMap((text) => [ASSISTANT_REPLY, text]));
});

test('truncates an earlier reply in the request only', async () => {
  const longReply = '🎮'.repeat(1_500);
  server.overrideRoute(ROUTE, () => new Response(JSON.stringify({ text: longReply })));
  await askQuestion('First');
  await askQuestion('Second');

  expect(getSentTexts()[1]).toBe('🎮'.repeat(1_000));
  expect((await listTexts(draftId))[1]).toBe(longReply);
});

test('asks as a guest when the session has expired', async () => {
  server.overrideRoute(ROUTE, ({ accessToken }) =>
    accessToken ? createErrorResponse(401, 'invalid_session') : undefined,
  );
  await askQuestion('Question');

  expect(await listTexts(draftId)).toEqual(['Question', ASSISTANT_REPLY]);
});

test('rejects without a request when the question cannot be stored', async () => {
  device.services.sqlite.failWrites();

  await expect(askQuestion('Question')).rejects.toThrow('disk is full');
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('removes the thread of a build that was deleted on another device', async () => {
  const { id } = await device.createBuild('Desk rig');
  await askQuestion('Question', id);
  const otherDevice = await startSignedInDevice({ server });
  await otherDevice.deleteBuild(id);
  await otherDevice.sync();
  await device.sync();

  expect(await listTexts(id)).toEqual([]);
});

test("hides the draft's thread from another account", async () => {
  await askQuestion('Question');
  await device.signIn('alex@example.com');

  expect(await listTexts(draftId)).toEqual([]);
});

test('removes the thread of an abandoned draft at launch', async () => {
  await askQuestion('Question', 'abandoned-draft');
  device = await startDevice(device.services);

  expect(await listTexts('abandoned-draft')).toEqual([]);
});

describe('while a reply is pending', () => {
  let releaseResponses;

  async function receiveReply() {
    releaseResponses();
    await flushPromises();
  }

  beforeEach(async () => {
    releaseResponses = server.delayRoute(ROUTE);
    await askQuestion('Question');
  });
  afterEach(receiveReply);

  test('the question is sending', async () => {
    expect(await device.listMessages(draftId)).toMatchObject([{ status: 'sending' }]);
  });

  test('a restart fails the question', async () => {
    device = await startDevice(device.services);

    expect(await device.listMessages(draftId)).toMatchObject([
      { status: 'failed', failureCode: 'interrupted' },
    ]);
  });

  test('saving the draft moves the thread and the reply to the build', async () => {
    const { id } = await device.createBuild('Desk rig', { draftId });
    await receiveReply();

    expect(await listTexts(id)).toEqual(['Question', ASSISTANT_REPLY]);
    expect(await listTexts(draftId)).toEqual([]);
  });

  test('deleting the build discards the thread and the reply', async () => {
    const { id } = await device.createBuild('Desk rig', { draftId });
    await device.deleteBuild(id);
    await receiveReply();

    expect(device.services.sqlite.query('SELECT * FROM messages')).toEqual([]);
  });
});
