import { fireEvent, screen } from '@testing-library/react-native';

import { answerTargets } from '../support/buildFlow';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

const INTEGRATED_SCOUT = { resolution: '1080p', tier: 'Scout', switches: ['Integrated graphics'] };

const queryIgpuSwitch = () => screen.queryByRole('switch', { name: /^Integrated graphics/ });

beforeEach(() => renderApp());

test('shows each tier’s current estimate beside its starting price', async () => {
  await answerTargets();

  expect(screen.getByRole('radio', { name: /^Scout/ })).toHaveTextContent(/£1,402from £1,000/);
});

test('names the tier and price to which streaming moves Auto', async () => {
  await answerTargets({ resolution: '1440p' });

  expect(screen.getByText(/Auto moves up to Overlord, £1,211 more/)).toBeOnTheScreen();
});

test('offers integrated graphics with its saving when Auto resolves to Scout', async () => {
  await answerTargets({ resolution: '1080p' });

  expect(queryIgpuSwitch()).toHaveAccessibleName(/Saves £539/);
});

test('prices the Scout row without a graphics card while the mode is on', async () => {
  await answerTargets({ resolution: '1080p', switches: ['Integrated graphics'] });

  expect(screen.getByRole('radio', { name: /^Scout/ })).toHaveTextContent(/£863/);
});

test('hides integrated graphics on Raider and turns the mode off', async () => {
  await answerTargets(INTEGRATED_SCOUT);
  await pressControl('radio', /^Raider/);
  expect(queryIgpuSwitch()).toBeNull();

  await pressControl('radio', /^Scout/);
  expect(queryIgpuSwitch()).not.toBeChecked();
});

test('warns when the tier is below the resolution’s target', async () => {
  await answerTargets({ resolution: '4K', tier: 'Scout' });

  expect(screen.getByText(/Scout is built for 1080p/)).toBeOnTheScreen();
});

test('marks the tiers within the budget', async () => {
  await answerTargets({ budget: '1.7k' });

  const rows = screen.getAllByRole('radio', { name: /within budget$/ });
  expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'Scout',
    'Raider',
  ]);
});

test('warns when the running total exceeds the budget', async () => {
  await answerTargets({ resolution: '1440p', budget: '£1,200' });

  expect(screen.getByText('£1,001 over budget')).toBeOnTheScreen();
});

test('explains an unreadable budget when the field loses focus', async () => {
  await answerTargets({ budget: 'lots' });
  fireEvent(screen.getByLabelText('Budget (optional)'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent(/such as 1200/);
});

test('adds the larger drive to the running total', async () => {
  await answerTargets({ resolution: '1440p' });
  await pressButton('Continue');
  await pressControl('radio', '4TB, About 38 big games, £440');

  expect(screen.getByText('£2,381')).toBeOnTheScreen();
});
