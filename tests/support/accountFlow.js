import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from './createFakeServer';
import { createTestServices } from './createTestServices';
import { matchPrefix, openTab, pressButton, renderApp, typeText } from './renderApp';
import { EMAIL, startDevice } from './startDevice';

/** Goes from any tab to the code field. */
export async function requestCode(email = EMAIL) {
  await openTab('Account');
  await pressButton('Sign in');
  await typeText('Email address', email);
  await pressButton('Send code');
}

export async function signIn() {
  await requestCode();
  await typeText('Sign-in code', SIGN_IN_CODE);
  await screen.findByText(/^Last synced today/);
}

/** Stores builds with these `names`, then starts the app on `tab`. Returns the services. */
export async function renderWithBuilds(names, options = {}) {
  const { services = createTestServices(), isSignedIn = false, tab = 'Saved' } = options;
  const device = await startDevice(services);
  if (isSignedIn) await device.signIn();
  for (const name of names) await device.createBuild(name);
  await device.sync();
  await renderApp(services);
  await openTab(tab);
  return services;
}

export const findBuildRow = (name) =>
  screen.findByRole('button', { name: matchPrefix(`${name},`) });

export const queryBuildRow = (name) =>
  screen.queryByRole('button', { name: matchPrefix(`${name},`) });

export async function openBuild(name) {
  await pressButton(matchPrefix(`${name},`));
  await screen.findByRole('heading', { name: 'Parts' });
}

/** Renames the open build. */
export async function renameBuild(name) {
  await pressButton('Rename');
  await typeText('Build name', name);
  await pressButton('Save name');
}

/** Deletes the open build. */
export async function deleteBuild() {
  await pressButton('Delete');
  await pressButton('Delete build');
}
