import { render, screen } from '@testing-library/react-native';

import App from '../../App';
import CrashBoundary from '../../components/layout/CrashBoundary';
import catalogue from '../fixtures/catalogue.json';
import { answerTargets, continueToResult, openResult, selectGames } from '../support/buildFlow';
import { createFakeServer } from '../support/createFakeServer';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { actAndFlush } from '../support/renderRuntimeHook';

function createServicesWithFreshPrices() {
  const priceCheckedOn = new Date().toISOString().slice(0, 10);
  const parts = catalogue.parts.map((part) => ({ ...part, priceCheckedOn }));
  return createTestServices({ server: createFakeServer({ catalogue: { ...catalogue, parts } }) });
}

afterEach(() => jest.restoreAllMocks());

test('shows a skeleton while the first catalogue downloads', async () => {
  const services = createTestServices();
  services.server.delayRoute('GET /catalogue');
  await renderApp(services);

  expect(
    screen.getByRole('progressbar', { name: 'Downloading games and parts' }),
  ).toBeOnTheScreen();
});

test('shows "Connect once to download parts" offline without a cache', async () => {
  await renderApp(createTestServices({ isOnline: false }));

  expect(await screen.findByText('Connect once to download parts')).toBeOnTheScreen();
});

test('shows the games after Try again succeeds', async () => {
  const services = createTestServices();
  const restoreRoute = services.server.failRoute('GET /catalogue', 503, 'catalogue_unavailable');
  await renderApp(services);
  restoreRoute();
  await pressButton('Try again');

  expect(await screen.findByRole('checkbox', { name: /^Fortnite/ })).toBeOnTheScreen();
});

test('shows the cached games without waiting for a slow server', async () => {
  const services = await renderApp();
  services.server.delayRoute('GET /catalogue');
  await restartApp(services);

  expect(screen.getByRole('checkbox', { name: /^Fortnite/ })).toBeOnTheScreen();
});

test('omits "last updated" for fresh prices while online', async () => {
  await openResult({ services: createServicesWithFreshPrices() });

  expect(screen.queryByText(/last updated/)).toBeNull();
});

test('builds from the cache offline and marks prices "last updated"', async () => {
  const services = await renderApp(createServicesWithFreshPrices());
  await actAndFlush(() => services.setOnline(false));
  await restartApp(services);
  await answerTargets();
  await continueToResult();

  expect(screen.getByText(/^Prices last updated \d+ \w+ \d{4}$/)).toBeOnTheScreen();
});

test('restores the draft after a restart', async () => {
  const services = await renderApp();
  await selectGames(['Fortnite']);
  await restartApp(services);

  expect(screen.getByRole('checkbox', { name: /^Fortnite/ })).toBeChecked();
});

test('warns when the draft cannot be stored', async () => {
  const services = await renderApp();
  services.sqlite.failWrites();
  await selectGames(['Fortnite']);

  expect(screen.getByText(/can’t store your choices/)).toBeOnTheScreen();
});

test('explains that storage is unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const openDatabase = () => Promise.reject(new Error('unable to open database file'));
  render(<App services={{ ...createTestServices(), openDatabase }} />);

  expect(await screen.findByText('Kitted can’t open its storage')).toBeOnTheScreen();
});

test('offers Restart after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function FailingScreen() {
    throw new Error('render failed');
  }
  render(<FailingScreen />, { wrapper: CrashBoundary });

  expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});
