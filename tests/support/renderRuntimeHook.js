import { act, renderHook } from '@testing-library/react-native';

import RuntimeProvider from '../../components/layout/RuntimeProvider';
import { useStartup } from '../../hooks/useStartup';
import { flushPromises } from './startDevice';

/** Runs `action`, then waits for the fakes and for TanStack Query's batched notifications. */
export function actAndFlush(action) {
  return act(async () => {
    const result = await action?.();
    await flushPromises();
    await new Promise((resolve) => setTimeout(resolve));
    return result;
  });
}

/** Starts the app's runtime with its background tasks, and renders `useHook` inside it. */
export async function renderRuntimeHook(useHook, services) {
  function RuntimeWrapper({ children }) {
    const { runtime } = useStartup(services);
    return runtime && <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  }

  const view = renderHook(useHook, { wrapper: RuntimeWrapper });
  while (view.result.current === null) await actAndFlush();
  await actAndFlush();
  return view;
}
