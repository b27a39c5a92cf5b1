import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createTestServices } from './createTestServices';
import { actAndFlush } from './renderRuntimeHook';

/** Renders the whole app and waits for its tab bar. Returns the services. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Build' });
  await actAndFlush();
  return services;
}

/** Unmounts the app and renders it again: on the same device if `services` is given. */
export function restartApp(services) {
  screen.unmount();
  return renderApp(services);
}

/** Matches an accessible name that starts with `text`. */
export function matchPrefix(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Presses the control with this role and accessible name, and waits for the outcome. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await actAndFlush(() => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl('tab', name);

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await actAndFlush(() => fireEvent.changeText(field, text));
}
