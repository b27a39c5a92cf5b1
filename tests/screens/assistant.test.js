import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerTargets, changeCase, openResult, saveBuild } from '../support/buildFlow';
import { ASSISTANT_REPLY, createFakeServer } from '../support/createFakeServer';
import { createTestServices } from '../support/createTestServices';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { actAndFlush } from '../support/renderRuntimeHook';
import { flushPromises, startDevice, startSignedInDevice } from '../support/startDevice';

const ROUTE = 'POST /assistant';
const INPUT_LABEL = 'Ask about this build';
const OFFLINE_BANNER = 'Assistant needs an internet connection';
const QUESTION = 'Is it loud?';

const getInput = () => screen.getByLabelText(INPUT_LABEL);
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

/** Saves a build for each name, oldest first, then starts the app on Assistant. */
async function openAssistant(buildNames = ['Desk rig']) {
  let timeMs = Date.now();
  const services = createTestServices({ getTimeMs: () => (timeMs += 1) });
  const device = await startDevice(services);
  for (const name of buildNames) await device.createBuild(name);
  await renderApp(services);
  await openTab('Assistant');
  await screen.findByRole('heading', { name: /Ask about this PC|Build a PC/ });
  return services;
}

async function askQuestion(text = QUESTION) {
  await typeText(INPUT_LABEL, text);
  await pressButton('Send');
}

async function changeBuild(name) {
  await pressButton('Change build');
  await pressControl('radio', new RegExp(name));
}

async function restartOnAssistant(services) {
  await restartApp(services);
  await openTab('Assistant');
}

afterEach(() => jest.useRealTimers());

describe('the attached build', () => {
  test('offers Start building when there is no build', async () => {
    await openAssistant([]);
    expect(getInput()).toBeDisabled();

    await pressButton('Start building');

    expect(screen.getByRole('tab', { name: 'Build' })).toBeSelected();
  });

  test('is the newest saved build while the draft has no case', async () => {
    await openAssistant(['Older', 'Newer']);
    await openTab('Build');
    await answerTargets();

    await openTab('Assistant');

    expect(await screen.findByText('Newer')).toBeOnTheScreen();
  });

  test('is a finished draft ahead of a saved build', async () => {
    const device = await startDevice();
    await device.createBuild('Desk rig');
    await openResult({ services: device.services });

    await openTab('Assistant');

    expect(await screen.findByText('Unsaved build')).toBeOnTheScreen();
  });

  test('follows the draft with its thread when it is saved and then changed', async () => {
    await openResult();
    await pressButton('Ask assistant');
    await screen.findByText('Ask about this PC');
    await askQuestion();

    await openTab('Build');
    await saveBuild('Desk rig');
    await pressButton('Back');
    await pressControl('radio', /^Fractal Design North,/);
    await openTab('Assistant');

    expect(await screen.findByText('Desk rig')).toBeOnTheScreen();
    expect(await screen.findByText(ASSISTANT_REPLY)).toBeOnTheScreen();
  });

  test('is divided from earlier messages once it becomes another PC', async () => {
    const dividerText = 'The messages above are about Vanguard · 1440p · £2,201';
    await openResult();
    await pressButton('Ask assistant');
    await screen.findByText('Ask about this PC');
    await askQuestion();
    await openTab('Build');
    await changeCase('Fractal Design North');
    await openTab('Assistant');
    expect(await screen.findByText(dividerText)).toBeOnTheScreen();

    await askQuestion();
    expect(screen.getAllByText(dividerText)).toHaveLength(1);
  });

  test('falls back to another build when it is deleted on another device', async () => {
    const server = createFakeServer();
    const otherDevice = await startSignedInDevice({ server });
    await otherDevice.createBuild('Kept');
    const { id } = await otherDevice.createBuild('Deleted');
    await otherDevice.sync();
    await renderApp((await startSignedInDevice({ server })).services);
    await openTab('Assistant');
    await changeBuild('Deleted');

    await actAndFlush(() => otherDevice.deleteBuild(id));

    expect(await screen.findByText('Kept')).toBeOnTheScreen();
    expect(await screen.findByText('Ask about this PC')).toBeOnTheScreen();
  });

  test('is chosen from a list that renders only its first rows', async () => {
    await openAssistant(Array.from({ length: 100 }, (_, index) => `Build ${index}`));

    await pressButton('Change build');

    expect(screen.getAllByRole('radio').length).toBeLessThan(30);
  });
});

describe('offline', () => {
  test.each([
    ['with a build', ['Desk rig']],
    ['without a build', []],
  ])('disables the input under the banner %s', async (_description, buildNames) => {
    const { setOnline } = await openAssistant(buildNames);

    await actAndFlush(() => setOnline(false));

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(getInput()).toBeDisabled();
  });

  test('can send the typed question after reconnecting', async () => {
    const { setOnline } = await openAssistant();
    await typeText(INPUT_LABEL, QUESTION);
    await actAndFlush(() => setOnline(false));
    expect(getSendButton()).toBeDisabled();

    await actAndFlush(() => setOnline(true));

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    expect(getSendButton()).toBeEnabled();
  });
});

describe('the composer', () => {
  test('refuses a question past 1,000 characters', async () => {
    await openAssistant();

    await typeText(INPUT_LABEL, '🎮'.repeat(1002));

    expect(screen.getByText('1,002/1,000')).toBeOnTheScreen();
    expect(screen.getByText('That’s too long. Remove 2 characters.')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('keeps the text when the question cannot be stored', async () => {
    const { sqlite } = await openAssistant();
    sqlite.failWrites();

    await askQuestion();

    expect(await screen.findByText(/We couldn’t store that/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue(QUESTION);
  });

  test('keeps the text when the session expires', async () => {
    const device = await startSignedInDevice();
    await device.createBuild('Desk rig');
    const { server } = await renderApp(device.services);
    await openTab('Assistant');
    await screen.findByText('Ask about this PC');
    await typeText(INPUT_LABEL, QUESTION);

    await actAndFlush(server.expireSessions);

    expect(getInput()).toHaveDisplayValue(QUESTION);
  });

  test('keeps the text during a visit to another tab', async () => {
    await openAssistant();
    await typeText(INPUT_LABEL, QUESTION);

    await openTab('Build');
    await openTab('Assistant');

    expect(getInput()).toHaveDisplayValue(QUESTION);
  });
});

describe('a question', () => {
  test('is sent from a suggestion, and its reply is announced', async () => {
    await openAssistant();

    await pressButton('Is it hard to build?');

    expect(await screen.findByText(ASSISTANT_REPLY)).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent(`Assistant replied: ${ASSISTANT_REPLY}`);
  });

  test('is marked failed after a server error, and Retry resends it without a duplicate', async () => {
    const { server } = await openAssistant();
    const restoreRoute = server.failRoute(ROUTE, 500, 'assistant_failed');
    await askQuestion();
    expect(await screen.findByText('Not sent')).toBeOnTheScreen();

    restoreRoute();
    await pressButton('Retry');

    expect(await screen.findByText(ASSISTANT_REPLY)).toBeOnTheScreen();
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.queryByText('Not sent')).toBeNull();
    expect(server.getRequests(ROUTE)[1].body.messages).toEqual([{ role: 'user', text: QUESTION }]);
  });

  test('fails after 30 s without a reply', async () => {
    const { server } = await openAssistant();
    server.delayRoute(ROUTE);
    await typeText(INPUT_LABEL, QUESTION);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const advanceTime = (durationMs) =>
      act(async () => {
        await flushPromises();
        await jest.advanceTimersByTimeAsync(durationMs);
      });

    fireEvent.press(getSendButton());
    await advanceTime(29_900);
    expect(screen.getByText('Thinking…')).toBeOnTheScreen();
    await advanceTime(200);

    expect(screen.getByText('The assistant took too long to answer. Try again.')).toBeOnTheScreen();
  });

  test('comes back as failed if the app closed while it was sending', async () => {
    const services = await openAssistant();
    const releaseResponse = services.server.delayRoute(ROUTE);
    await askQuestion();

    await restartOnAssistant(services);
    releaseResponse();

    expect(await screen.findByText(/^Kitted closed before the answer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('gets its reply in its own thread after a change of build', async () => {
    const { server } = await openAssistant(['Older', 'Newer']);
    const releaseResponse = server.delayRoute(ROUTE);
    await askQuestion();
    await changeBuild('Older');
    await screen.findByText('Ask about this PC');

    await actAndFlush(releaseResponse);
    expect(screen.queryByText(ASSISTANT_REPLY)).toBeNull();
    await changeBuild('Newer');

    expect(await screen.findByText(ASSISTANT_REPLY)).toBeOnTheScreen();
  });
});
