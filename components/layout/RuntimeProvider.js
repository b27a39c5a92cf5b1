import { QueryClientProvider } from '@tanstack/react-query';
import { Provider } from 'react-redux';

import { RuntimeContext } from '../../hooks/useRuntime';

export default function RuntimeProvider({ runtime, children }) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
