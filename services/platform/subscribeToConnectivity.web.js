/**
 * Reports the current connectivity and each change. NetInfo is not used here because it ignores
 * the `online` and `offline` events in browsers that have `navigator.connection`.
 */
export function subscribeToConnectivity(listener) {
  const reportConnectivity = () => listener(navigator.onLine);
  window.addEventListener('online', reportConnectivity);
  window.addEventListener('offline', reportConnectivity);
  reportConnectivity();

  return () => {
    window.removeEventListener('online', reportConnectivity);
    window.removeEventListener('offline', reportConnectivity);
  };
}
