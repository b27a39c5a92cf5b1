import { screen } from '@testing-library/react-native';

import { DEVICE_WRITE_FAILURE } from '../../constants/notices';
import catalogue from '../fixtures/catalogue.json';
import {
  deleteBuild,
  findBuildRow,
  openBuild,
  queryBuildRow,
  renameBuild,
  renderWithBuilds,
} from '../support/accountFlow';
import { changeCase, openResult, saveBuild } from '../support/buildFlow';
import { createTestServices } from '../support/createTestServices';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { actAndFlush } from '../support/renderRuntimeHook';

const CASE_ID = 'nzxt-h3-flow';

function publishParts(server, parts) {
  return actAndFlush(() => server.publishCatalogue({ ...catalogue, version: 'next', parts }));
}

function publishCasePrice(server, pricePence) {
  const parts = catalogue.parts.map((part) =>
    part.id === CASE_ID ? { ...part, pricePence } : part,
  );
  return publishParts(server, parts);
}

/** Saves a Vanguard build of £2,201 in a £44.99 case, and opens it in Saved. */
async function openSavedResult() {
  const services = await openResult();
  await saveBuild('Desk rig');
  await pressButton('View saved');
  await screen.findByRole('heading', { name: 'Parts' });
  return services;
}

describe('the list', () => {
  test('is empty on a fresh install, with a button that opens the game picker', async () => {
    await renderApp();
    await openTab('Saved');

    expect(await screen.findByText('No saved builds yet')).toBeOnTheScreen();
    await pressButton('Start building');
    expect(screen.getByLabelText('Search games')).toBeOnTheScreen();
  });

  test('shows a saved build, and is empty again after a confirmed deletion', async () => {
    await openResult();
    await saveBuild('Desk rig');
    await openTab('Saved');
    expect(await findBuildRow('Desk rig')).toHaveAccessibleName(
      'Desk rig, Vanguard, £2,201, 1440p, 1 game, Updated today',
    );

    await openBuild('Desk rig');
    await deleteBuild();

    expect(await screen.findByText('No saved builds yet')).toBeOnTheScreen();
    expect(queryBuildRow('Desk rig')).toBeNull();
  });

  test('renders only the first rows of a long list', async () => {
    await renderWithBuilds(Array.from({ length: 100 }, (_, index) => `Rig ${index}`));

    expect((await screen.findAllByText(/^Rig \d+$/)).length).toBeLessThan(20);
  });

  test('shows a failed read instead of the empty state, and recovers', async () => {
    const { sqlite } = await renderWithBuilds(['Desk rig'], { tab: 'Build' });
    sqlite.failWrites(/SELECT summary_json/);
    await openTab('Saved');

    expect(await screen.findByText('We couldn’t read your saved builds')).toBeOnTheScreen();
    expect(screen.queryByText('No saved builds yet')).toBeNull();

    sqlite.restoreWrites();
    await pressButton('Try again');
    expect(await findBuildRow('Desk rig')).toBeOnTheScreen();
  });
});

describe('a saved build', () => {
  test('stays when its deletion is cancelled', async () => {
    await renderWithBuilds(['Desk rig']);
    await openBuild('Desk rig');
    await pressButton('Delete');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(await findBuildRow('Desk rig')).toBeOnTheScreen();
  });

  test('can be renamed and duplicated offline without a catalogue, but not edited', async () => {
    await renderWithBuilds(['Desk rig'], { services: createTestServices({ isOnline: false }) });
    await openBuild('Desk rig');
    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.queryByText('No longer listed')).toBeNull();

    await renameBuild('Loft rig');
    await pressButton('Duplicate');

    expect(await findBuildRow('Loft rig')).toBeOnTheScreen();
    expect(await findBuildRow('Loft rig (copy)')).toBeOnTheScreen();
  });

  test('shows what its parts cost after a price change, beside the saved total', async () => {
    const { server } = await openSavedResult();
    await publishCasePrice(server, 9499);

    expect(await screen.findByText(/these parts cost £2,251: £50 more/)).toBeOnTheScreen();
    expect(screen.getAllByText('£2,201')).toHaveLength(2);
  });

  test('keeps the name and price of a part that the catalogue has dropped', async () => {
    const { server } = await openSavedResult();
    await publishParts(
      server,
      catalogue.parts.filter(({ id }) => id !== CASE_ID),
    );

    expect(
      await screen.findByRole('button', { name: /^NZXT H3 Flow, .*No longer listed$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('£45')).toBeOnTheScreen();
    expect(screen.getAllByText('£2,201')).toHaveLength(2);
    expect(screen.getAllByRole('link', { name: /^Buy / })).toHaveLength(7);
  });
});

describe('Edit', () => {
  test('recomputes on the current catalogue and saves over the original', async () => {
    const { server } = await openSavedResult();
    await publishCasePrice(server, 9499);
    await pressButton('Edit');
    expect(await screen.findByText(/^You’re editing “Desk rig”/)).toBeOnTheScreen();

    await saveBuild('Desk rig');
    await pressButton('View saved');
    await pressButton('Back');

    expect(await findBuildRow('Desk rig')).toHaveAccessibleName(/£2,251/);
  });

  test('saves over the original after it was renamed on this device', async () => {
    await openSavedResult();
    await pressButton('Edit');
    await openTab('Saved');
    await renameBuild('Loft rig');
    await openTab('Build');
    await pressButton('Save');
    await pressButton('Save build');

    expect(await screen.findByText('Saved “Loft rig”')).toBeOnTheScreen();
  });

  test('saves a new build, and says so, if the original was deleted meanwhile', async () => {
    await openSavedResult();
    await pressButton('Edit');
    await openTab('Saved');
    await deleteBuild();
    await openTab('Build');
    await saveBuild('Desk rig');

    expect(await screen.findByText(/saved “Desk rig” as a new build/)).toBeOnTheScreen();
  });

  test('is cancelled without a question while unchanged, returning to the build', async () => {
    await openSavedResult();
    await pressButton('Edit');
    await pressButton('Cancel editing');
    expect(await screen.findByRole('heading', { name: 'Desk rig' })).toBeOnTheScreen();

    await openTab('Build');
    expect(screen.getByLabelText('Search games')).toBeOnTheScreen();
  });

  test('asks before cancelling once an answer has changed', async () => {
    await openSavedResult();
    await pressButton('Edit');
    await changeCase('Fractal Design North');
    await pressButton('Cancel editing');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Desk rig' })).toBeOnTheScreen();
  });

  test('is not called unsaved while unchanged', async () => {
    await openSavedResult();
    await pressButton('Edit');
    await pressButton('Ask assistant');

    expect(await screen.findByText('Editing Desk rig')).toBeOnTheScreen();
  });
});

describe('a failed device write', () => {
  test('keeps the name typed for a new build, which a retry saves', async () => {
    const { sqlite } = await openResult();
    sqlite.failWrites();
    await saveBuild('Desk rig');

    expect(await screen.findByText(DEVICE_WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Build name')).toHaveDisplayValue('Desk rig');

    sqlite.restoreWrites();
    await pressButton('Save build');
    expect(await screen.findByRole('button', { name: 'View saved' })).toBeOnTheScreen();
  });

  test('keeps the name typed in Rename', async () => {
    const { sqlite } = await renderWithBuilds(['Desk rig']);
    await openBuild('Desk rig');
    sqlite.failWrites();
    await renameBuild('Loft rig');

    expect(await screen.findByText(DEVICE_WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Build name')).toHaveDisplayValue('Loft rig');
  });

  test('is shown in the delete confirmation', async () => {
    const { sqlite } = await renderWithBuilds(['Desk rig']);
    await openBuild('Desk rig');
    sqlite.failWrites();
    await deleteBuild();

    expect(await screen.findByText(DEVICE_WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete build' })).toBeEnabled();
  });
});
