/**
 * Does nothing: only the web build has a service worker.
 * @type {(onUpdateReady: (applyUpdate: () => void) => void) => void}
 */
export function registerServiceWorker() {}
