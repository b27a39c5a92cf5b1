import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import catalogue from '../fixtures/catalogue.json';
import { openResult } from '../support/buildFlow';
import { pressButton, pressControl } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const INTEGRATED = { resolution: '1080p', tier: 'Scout', switches: ['Integrated graphics'] };

test('recommends Vanguard with eight parts and three passed checks at 1440p on Auto', async () => {
  await openResult({ resolution: '1440p' });

  expect(screen.getByText('Vanguard')).toBeOnTheScreen();
  expect(screen.getAllByRole('link', { name: /^Buy / })).toHaveLength(8);
  expect(screen.getAllByRole('img', { name: /passed$/ })).toHaveLength(3);
});

test('raises Auto to Overlord and takes 10% off the benchmark when streaming', async () => {
  const { avgFps } = catalogue.benchmarks.find(
    ({ gameId, gpuId, resolution }) =>
      gameId === 'cyberpunk-2077' && gpuId === 'inno3d-x3-rtx-5080' && resolution === '1440p',
  );
  await openResult({ resolution: '1440p', switches: ['I’ll be streaming'] });

  expect(screen.getByText('Overlord')).toBeOnTheScreen();
  expect(screen.getByText(`~${Math.round(avgFps * 0.9)} fps`)).toBeOnTheScreen();
});

test('drops the graphics card for the APU, at £863 instead of £1,402', async () => {
  await openResult(INTEGRATED);

  expect(screen.getByText('None (integrated graphics)')).toBeOnTheScreen();
  expect(screen.getByText('AMD Ryzen 5 8600G')).toBeOnTheScreen();
  expect(screen.getAllByText('£863')).toHaveLength(2);
});

test('shows a framerate with its settings, method and source', async () => {
  await openResult({ resolution: '1440p' });

  expect(screen.getByRole('button', { name: /^Cyberpunk 2077,/ })).toHaveAccessibleName(
    'Cyberpunk 2077, ~129 fps, Maximum settings, no upscaling, ray tracing off, Measured · TechPowerUp',
  );
});

test('names the frame cap of a capped game', async () => {
  await openResult({ games: ['Elden Ring'] });

  expect(screen.getByText('~60 fps')).toBeOnTheScreen();
  expect(screen.getByText(/Game caps at 60 fps/)).toBeOnTheScreen();
});

test('opens the swapped graphics card’s own link in the in-app browser', async () => {
  const swappedGpu = catalogue.parts.find((part) => part.id === 'zotac-solid-oc-rtx-5090');
  await openResult({ tier: 'Ascended', caseName: 'Fractal Design North' });
  await pressControl('link', /^Buy .* RTX 5090/);

  expect(openBrowserAsync).toHaveBeenCalledWith(swappedGpu.affiliateUrl, expect.anything());
});

test('shows the affiliate disclosure above the first Buy link', async () => {
  await openResult();

  expect(screen.getAllByText(/^(Ad: .*commission.*|Buy)$/)[0]).toHaveTextContent(/^Ad:/);
});

test('explains a part with the build’s numbers and the source of its price', async () => {
  await openResult({ resolution: '1440p' });
  await pressButton(/^Corsair RM750e/);

  expect(screen.getByText(/draw about 499 W.*need 749 W.*gives 750 W/)).toBeOnTheScreen();
  expect(screen.getByText(/£89 at Amazon UK on 24 Oct 2026/)).toBeOnTheScreen();
});

test('applies the advice with one press', async () => {
  await openResult({ games: ['Valorant', 'Counter-Strike 2'], resolution: '1440p' });
  await pressButton('Switch to Scout');

  expect(screen.getAllByText('£1,402')).toHaveLength(2);
});

test('warns about a game without data for integrated graphics', async () => {
  await openResult({ ...INTEGRATED, games: ['Valorant'] });

  expect(screen.getByText(/no figures for Valorant on integrated graphics/)).toBeOnTheScreen();
});

test('shows the price and framerate difference of the tier below', async () => {
  await openResult({ resolution: '1440p' });

  expect(screen.getByRole('button', { name: /^Raider/ })).toHaveAccessibleName(
    /£564 less, Cyberpunk 2077\s~117 fps \(−12\)/,
  );
});

test('switches tier from Compare with one press', async () => {
  await openResult({ resolution: '1440p' });
  await pressButton('Compare tiers');
  await pressControl('radio', /^Raider, £1,638, £564 less/);

  expect(screen.getByText('AMD Ryzen 5 9600X')).toBeOnTheScreen();
});

test('shows "Pick another case" when the catalogue drops the chosen case', async () => {
  const { server } = await openResult({ caseName: 'NZXT H3 Flow' });
  const parts = catalogue.parts.filter((part) => part.id !== 'nzxt-h3-flow');
  server.publishCatalogue({ ...catalogue, version: 'next', parts });

  expect(await screen.findByRole('heading', { name: 'Pick another case' })).toBeOnTheScreen();
});
