import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Returns whether the device has a network connection. The server may still be unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}
