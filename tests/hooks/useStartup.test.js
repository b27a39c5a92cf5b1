import { renderHook, waitFor } from '@testing-library/react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useHasDraftWriteFailed } from '../../hooks/useHasDraftWriteFailed';
import { useStartup } from '../../hooks/useStartup';
import { StartupError } from '../../services/StartupError';
import { budgetChanged } from '../../store/draftSlice';
import { createTestServices } from '../support/createTestServices';
import { actAndFlush, renderRuntimeHook } from '../support/renderRuntimeHook';

let services;

beforeEach(() => {
  services = createTestServices();
});
afterEach(() => jest.restoreAllMocks());

describe('useStartup', () => {
  async function renderFailedStartup(error) {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(error);
    const { result } = renderHook(() => useStartup(services));
    await actAndFlush();
    return result;
  }

  test.each([
    ['storage_unavailable', new Error('unable to open database file')],
    ['insecure_context', new StartupError('insecure_context')],
    ['other_tab', new StartupError('other_tab')],
  ])('reports %s', async (status, error) => {
    const result = await renderFailedStartup(error);

    expect(result.current).toMatchObject({ status, runtime: null });
  });

  test('takes the database over on retry', async () => {
    const result = await renderFailedStartup(new StartupError('other_tab'));

    await actAndFlush(result.current.retry);

    await waitFor(() => expect(result.current.status).toBe('ready'), { timeout: 10_000 });
    expect(services.openDatabase).toHaveBeenLastCalledWith({ isRetry: true });
  });
});

describe('the draft', () => {
  const useDraft = () => ({
    draft: useSelector((state) => state.draft),
    dispatch: useDispatch(),
    hasWriteFailed: useHasDraftWriteFailed(),
  });

  test('is restored with its id after a restart', async () => {
    const { result, unmount } = await renderRuntimeHook(useDraft, services);
    await actAndFlush(() => result.current.dispatch(budgetChanged(150_000)));
    const { id } = result.current.draft;
    unmount();

    const restartedView = await renderRuntimeHook(useDraft, services);

    expect(restartedView.result.current.draft).toMatchObject({ id, budgetPence: 150_000 });
  });

  test('reports a failed write until a later one succeeds', async () => {
    const { result } = await renderRuntimeHook(useDraft, services);
    services.sqlite.failWrites();
    await actAndFlush(() => result.current.dispatch(budgetChanged(150_000)));
    expect(result.current).toMatchObject({ hasWriteFailed: true, draft: { budgetPence: 150_000 } });

    services.sqlite.restoreWrites();
    await actAndFlush(() => result.current.dispatch(budgetChanged(160_000)));
    expect(result.current.hasWriteFailed).toBe(false);
  });
});
