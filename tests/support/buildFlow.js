import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { matchPrefix, pressButton, pressControl, renderApp, typeText } from './renderApp';
import { actAndFlush } from './renderRuntimeHook';

export async function selectGames(names) {
  for (const name of names) {
    await typeText('Search games', name);
    await pressControl('checkbox', matchPrefix(`${name},`));
  }
}

/** Starts from the Games screen and stops on Targets with the given answers. */
export async function answerTargets(answers = {}) {
  const { games = ['Cyberpunk 2077'], resolution, tier, switches = [], budget } = answers;
  await selectGames(games);
  await pressButton('Continue');
  if (resolution) await pressButton(matchPrefix(resolution));
  if (tier) await pressControl('radio', matchPrefix(tier));
  for (const name of switches) await pressControl('switch', matchPrefix(name));
  if (budget) await typeText('Budget (optional)', budget);
}

/** Tests have no layout, so a virtualised list renders only its first rows until it is given one. */
async function revealWholeList() {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1).findByType('RCTScrollView');
  const layout = { x: 0, y: 0, width: 390, height: 5000 };
  await actAndFlush(() => {
    fireEvent(list, 'layout', { nativeEvent: { layout } });
    fireEvent(list, 'contentSizeChange', layout.width, layout.height);
  });
}

/** Goes from Targets to Case. */
export async function continueToCase() {
  await pressButton('Continue');
  await pressButton('Continue');
  await revealWholeList();
}

/** Goes from Targets to Result. */
export async function continueToResult(caseName = 'NZXT H3 Flow') {
  await continueToCase();
  await pressControl('radio', matchPrefix(`${caseName},`));
  await pressButton('See my PC');
  await screen.findByRole('heading', { name: 'Parts' });
}

/** Goes back from Result to pick another case, and returns to Result. */
export async function changeCase(caseName) {
  await pressButton('Back');
  await revealWholeList();
  await pressControl('radio', matchPrefix(`${caseName},`));
  await pressButton('See my PC');
}

/** Renders the app and answers every question. Returns the services. */
export async function openResult({ services, ...answers } = {}) {
  const appServices = await renderApp(services);
  await answerTargets(answers);
  await continueToResult(answers.caseName);
  return appServices;
}

/** Saves the build on Result. */
export async function saveBuild(name) {
  await pressButton('Save');
  await typeText('Build name', name);
  await pressButton('Save build');
}
