import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import catalogue from '../fixtures/catalogue.json';
import { answerTargets, openResult, selectGames } from '../support/buildFlow';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { actAndFlush } from '../support/renderRuntimeHook';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const KEYBOARD_HEIGHT = 336;

function setWindow(overrides) {
  act(() => Dimensions.set({ window: { ...WINDOW, ...overrides } }));
}

function findAncestor(node, isMatch) {
  return !node || isMatch(node) ? node : findAncestor(node.parent, isMatch);
}

/** Lays out the keyboard-avoiding view around `node`, opens the keyboard, and returns its host. */
async function openKeyboardAround(node) {
  const avoidingView = findAncestor(node, ({ type }) => type === KeyboardAvoidingView);
  const host = avoidingView.findByType('View', { deep: false });
  const layout = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
  await actAndFlush(() => fireEvent(host, 'layout', { persist() {}, nativeEvent: { layout } }));
  await actAndFlush(() =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    }),
  );
  return host;
}

beforeEach(() => {
  jest.clearAllMocks();
  setWindow();
});

test('keeps the top bar below the status bar and the tabs above the home indicator', async () => {
  const restoreInsets = jest.replaceProperty(initialWindowMetrics, 'insets', {
    top: 47,
    bottom: 34,
    left: 0,
    right: 0,
  }).restore;
  await renderApp();
  const hasPadding = (property, minimum) => (node) =>
    [node.props.style].flat().some((style) => style?.[property] >= minimum);

  const title = screen.getByRole('heading', { name: 'Kitted' });
  expect(findAncestor(title, hasPadding('paddingTop', 47))).toBeTruthy();
  const tab = screen.getByRole('tab', { name: 'Build' });
  expect(findAncestor(tab, hasPadding('paddingBottom', 34))).toBeTruthy();
  restoreInsets();
});

test('lifts a screen’s button above the keyboard', async () => {
  await renderApp();
  const container = await openKeyboardAround(screen.getByRole('button', { name: 'Continue' }));

  expect(container).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('lifts a dialog’s button above the keyboard', async () => {
  await renderApp();
  await pressButton('Add a game');
  const container = await openKeyboardAround(screen.getByRole('button', { name: 'Add game' }));

  expect(container).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('passes the first tap to a button under an empty search while the keyboard is open', async () => {
  await renderApp();
  await typeText('Search games', 'gta 6');

  const tapInterceptor = findAncestor(
    await screen.findByRole('button', { name: 'Add “gta 6”' }),
    ({ type, props }) => type === 'RCTScrollView' && props.keyboardShouldPersistTaps !== 'handled',
  );

  expect(tapInterceptor).toBeNull();
});

test('closes a dialog, and not its screen, on the system back request', async () => {
  await openResult();
  await pressButton('Save');
  await actAndFlush(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.queryByLabelText('Build name')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Your PC' })).toBeOnTheScreen();
});

test('goes back one step on the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await answerTargets();
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await actAndFlush(handleBackPress);

  expect(screen.getByRole('heading', { name: 'What do you want to play?' })).toBeOnTheScreen();
});

test('renders only the first rows of the game list', async () => {
  await renderApp();

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(catalogue.games.length / 2);
});

test('gives a haptic when a game is selected', async () => {
  await renderApp();
  await selectGames(['Fortnite']);

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('shows games in one column at 200% font scale', async () => {
  setWindow({ fontScale: 2 });
  await renderApp();

  expect(screen.UNSAFE_getAllByProps({ numColumns: 1 }).length).toBeGreaterThan(0);
});

test('lets all text on Result follow the system font scale', async () => {
  await openResult();

  const fixedTexts = screen.root.findAll(
    ({ type, props }) => type === 'Text' && props.allowFontScaling === false,
  );
  // Icons are glyphs in Text, inside a container that is hidden from screen readers.
  const isHidden = (text) => findAncestor(text, ({ props }) => props['aria-hidden']);
  expect(fixedTexts.filter((text) => !isHidden(text))).toEqual([]);
});

test('announces the running total to the screen reader', async () => {
  await renderApp();
  await answerTargets({ resolution: '1440p' });

  const liveRegion = findAncestor(
    screen.getByText('Vanguard, estimated'),
    ({ props }) => props['aria-live'] === 'polite',
  );
  expect(liveRegion.props.collapsable).toBe(false);
  // VoiceOver ignores live regions.
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat().slice(-1)).toEqual(
    Platform.OS === 'ios' ? ['£2,201. Vanguard, estimated'] : [],
  );
});

test('makes a field’s error an Android live region', async () => {
  await renderApp();
  await pressButton('Add a game');

  await pressButton('Add game');

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'assertive');
});
