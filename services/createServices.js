import { resolveApiBaseUrl } from './api/resolveApiBaseUrl';
import { openDatabase } from './database/openDatabase';
import { subscribeToConnectivity } from './platform/subscribeToConnectivity';
import { subscribeToFocus } from './platform/subscribeToFocus';
import { sessionStore } from './platform/sessionStore';

/**
 * Everything that the app needs from the device and the network.
 *
 * @typedef {object} Services
 * @property {string} apiBaseUrl
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {(url: string) => WebSocket} createSocket
 * @property {(options: {isRetry: boolean}) => Promise<import('./database/createDatabase').Database>} openDatabase
 * @property {typeof sessionStore} sessionStore
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribeToConnectivity
 * @property {(listener: (isFocused: boolean) => void) => () => void} subscribeToFocus
 * @property {() => number} getTimeMs
 */

/** @returns {Services} */
export function createServices() {
  return {
    apiBaseUrl: resolveApiBaseUrl(),
    fetch: (request) => fetch(request),
    createSocket: (url) => new WebSocket(url),
    openDatabase,
    sessionStore,
    subscribeToConnectivity,
    subscribeToFocus,
    getTimeMs: Date.now,
  };
}
