import { screen } from '@testing-library/react-native';

import { answerTargets, continueToCase } from '../support/buildFlow';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

async function openCase(answers) {
  await renderApp();
  await answerTargets(answers);
  await continueToCase();
}

test('disables See my PC until a case is chosen', async () => {
  await openCase();

  expect(screen.getByRole('button', { name: 'See my PC' })).toBeDisabled();
});

test('greys out a case that is too short for the graphics card, with both lengths', async () => {
  await openCase({ tier: 'Ascended' });

  const terra = await screen.findByRole('radio', { name: /^Fractal Design Terra/ });
  expect(terra).toBeDisabled();
  expect(terra).toHaveTextContent(/Graphics card is 329.7 mm long; this case takes 322 mm/);
});

test('names the shorter graphics card and its price change', async () => {
  await openCase({ tier: 'Ascended' });

  expect(screen.getByRole('radio', { name: /^Fractal Design North,/ })).toHaveTextContent(
    /shorter graphics card: the Zotac Solid OC GeForce RTX 5090 32GB, for £1,390 more/,
  );
});

test('shows the total that a case leads to', async () => {
  await openCase({ tier: 'Ascended' });

  expect(await screen.findByRole('radio', { name: /^NZXT H3 Flow/ })).toHaveTextContent(
    /PC total £7,954/,
  );
});

test('switches to the highest tier that fits a greyed-out case', async () => {
  await openCase({ resolution: '4K' });
  await pressButton(/^Switch to Raider, £1,855/);

  expect(screen.getByRole('radio', { name: /^Fractal Design Terra/ })).toBeChecked();
  expect(screen.getByText('Raider, estimated')).toBeOnTheScreen();
});

test('asks for another case when a new tier does not fit the chosen one', async () => {
  await openCase({ tier: 'Raider' });
  await pressControl('radio', /^Fractal Design Terra/);
  await pressButton('Back');
  await pressButton('Back');
  await pressControl('radio', /^Overlord/);
  await continueToCase();

  expect(screen.getByText('Pick another case')).toBeOnTheScreen();
});
