import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';

import { createLiveClient } from './sync/createLiveClient';

const CATALOGUE_RETRY_INTERVAL_MS = 30_000;

/** Passes each reported boolean to `onValue`, and calls `onResume` when false turns to true. */
function subscribeWithResume(subscribe, onValue, onResume) {
  let previousValue = true;
  return subscribe((value) => {
    onValue(value);
    if (value && !previousValue) onResume();
    previousValue = value;
  });
}

/**
 * Persists the draft, and refreshes the catalogue and the builds at launch, on foreground, on
 * reconnection, on a session change and on live events.
 *
 * @param {import('./createRuntime').Runtime} runtime
 * @param {import('./createServices').Services} services
 * @returns {() => void} stops the tasks
 */
export function startBackgroundTasks(runtime, services) {
  const { store, queryClient, sessionManager, syncEngine, catalogueQuery, draftWriter } = runtime;

  // The only observer that fetches, however many components read the catalogue.
  const catalogueObserver = new QueryObserver(queryClient, {
    ...catalogueQuery,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && CATALOGUE_RETRY_INTERVAL_MS,
  });
  const liveClient = createLiveClient({
    apiBaseUrl: services.apiBaseUrl,
    createSocket: services.createSocket,
    onCatalogueChange: () => catalogueObserver.refetch(),
    onBuildsChange: syncEngine.requestSync,
  });

  let connectedSession;
  // A socket can die without a close event while the app is suspended or offline.
  function resumeSync() {
    connectedSession = sessionManager.getSession();
    liveClient.connect(connectedSession?.accessToken ?? null);
    syncEngine.requestSync();
  }

  const unsubscribers = [
    subscribeWithResume(
      services.subscribeToConnectivity,
      (isOnline) => onlineManager.setOnline(isOnline),
      resumeSync,
    ),
    subscribeWithResume(
      services.subscribeToFocus,
      (isFocused) => focusManager.setFocused(isFocused),
      resumeSync,
    ),
    store.subscribe(() => {
      if (sessionManager.getSession() !== connectedSession) resumeSync();
    }),
    store.subscribe(draftWriter.persistDraft),
    catalogueObserver.subscribe(() => {}),
    liveClient.disconnect,
  ];
  // A new draft is stored at once, because its id names a chat thread.
  draftWriter.persistDraft();
  resumeSync();

  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
