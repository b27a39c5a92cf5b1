const SERVICE_WORKER_URL = '/service-worker.js';

function watchForUpdates(registration, onUpdateReady) {
  function offerUpdate(worker) {
    // Activation deletes the running release's lazy chunks, so every open tab reloads, whichever
    // tab applied the update.
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') window.location.reload();
    });
    // `registration.waiting` is read late because a newer release can replace `worker`.
    onUpdateReady(() => registration.waiting?.postMessage({ type: 'SKIP_WAITING' }));
  }

  function offerInstalledUpdate({ target: worker }) {
    if (worker.state === 'installed') offerUpdate(worker);
  }

  function watchInstallation() {
    const worker = registration.installing;
    // Without an active worker this is the first installation, not an update.
    if (!worker || !registration.active) return;
    worker.addEventListener('statechange', offerInstalledUpdate);
  }

  if (registration.waiting && registration.active) offerUpdate(registration.waiting);
  watchInstallation();
  registration.addEventListener('updatefound', watchInstallation);

  document.addEventListener('visibilitychange', () => {
    // update() rejects while offline; the next visibility change retries.
    if (document.visibilityState === 'visible') registration.update().catch(() => {});
  });
}

/**
 * Registers the service worker of a production build. Call it once.
 * @param {(applyUpdate: () => void) => void} onUpdateReady Called when a new release is waiting.
 *   `applyUpdate` activates the release and reloads the page.
 */
export function registerServiceWorker(onUpdateReady) {
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  async function registerWorker() {
    try {
      watchForUpdates(await navigator.serviceWorker.register(SERVICE_WORKER_URL), onUpdateReady);
    } catch (error) {
      console.warn(
        `Registration of ${SERVICE_WORKER_URL} failed; the app cannot start offline.`,
        error,
      );
    }
  }

  // Precaching would otherwise compete with the first render for bandwidth.
  if (document.readyState === 'complete') registerWorker();
  else window.addEventListener('load', registerWorker, { once: true });
}
