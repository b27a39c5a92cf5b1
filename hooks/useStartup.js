import { useCallback, useEffect, useState } from 'react';

import { createRuntime } from '../services/createRuntime';
import { startBackgroundTasks } from '../services/startBackgroundTasks';
import { StartupError } from '../services/StartupError';

const LOADING_STATE = { status: 'loading', runtime: null };

function getFailureStatus(error) {
  if (error instanceof StartupError) return error.status;
  console.warn('Device storage is unavailable', error);
  return 'storage_unavailable';
}

/**
 * Opens device storage and runs the background tasks while mounted. It never waits for the
 * network. With the status `other_tab`, `retry` takes the database over.
 *
 * @param {import('../services/createServices').Services} services
 * @returns {{
 *   status: 'loading' | 'ready' | 'storage_unavailable' | 'insecure_context' | 'other_tab',
 *   runtime: import('../services/createRuntime').Runtime | null,
 *   retry: () => void,
 * }}
 */
export function useStartup(services) {
  const [state, setState] = useState(LOADING_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let stopBackgroundTasks;
    createRuntime(services, { isRetry: retryCount > 0 }).then(
      (runtime) => {
        if (isCancelled) return;
        stopBackgroundTasks = startBackgroundTasks(runtime, services);
        setState({ status: 'ready', runtime });
      },
      (error) => {
        if (!isCancelled) setState({ status: getFailureStatus(error), runtime: null });
      },
    );
    return () => {
      isCancelled = true;
      stopBackgroundTasks?.();
    };
  }, [services, retryCount]);

  const retry = useCallback(() => {
    setState(LOADING_STATE);
    setRetryCount((count) => count + 1);
  }, []);

  return { ...state, retry };
}
