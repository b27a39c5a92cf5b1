import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';

import { answerTargets, continueToResult, openResult } from '../support/buildFlow';
import { pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function copyLink() {
  await pressButton('Share');
  await pressButton(/^Copy link/);
  return setStringAsync.mock.lastCall[0];
}

/** Starts the app again from `url`: on the same device if `services` is given. */
async function openLink(url, services) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  await restartApp(services);
}

test('sends the parts list with its date, disclosure and link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openResult();
  await pressButton('Share');
  await pressButton(/^Send to someone/);

  expect(share.mock.lastCall[0].message).toMatch(
    /AMD Ryzen 7 9800X3D, £369.*last updated 25 Sept 2026.*commission.*kitted:\/\/shared\?/s,
  );
});

test('reopens a build and its custom game on another device', async () => {
  await renderApp();
  await pressButton('Add a game');
  await typeText('Game name', 'Tom & Jo’s 100% Arena');
  await pressButton('Add game');
  await answerTargets({ tier: 'Raider' });
  await continueToResult();
  await openLink(await copyLink());
  await pressButton('Make it mine');

  expect(await screen.findByRole('heading', { name: 'Your PC' })).toBeOnTheScreen();
  expect(screen.getByText('Tom & Jo’s 100% Arena')).toBeOnTheScreen();
  expect(screen.getAllByText('£1,638')).toHaveLength(2);
});

test('asks before a link replaces an unsaved draft', async () => {
  const services = await openResult();
  await openLink(await copyLink(), services);
  await pressButton('Make it mine');

  expect(screen.getByRole('heading', { name: 'Replace your unsaved build?' })).toBeOnTheScreen();
});

test('opens a link that ends with a full stop', async () => {
  await openResult();
  await openLink(`${await copyLink()}.`);

  expect(screen.getByRole('button', { name: 'Make it mine' })).toBeOnTheScreen();
});

test('says that a truncated link is damaged', async () => {
  await openResult();
  await openLink((await copyLink()).slice(0, -12));

  expect(screen.getByRole('heading', { name: 'This link is damaged' })).toBeOnTheScreen();
});
