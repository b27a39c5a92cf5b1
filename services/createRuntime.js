import { QueryClient } from '@tanstack/react-query';

import { createAppStore } from '../store/createAppStore';
import { selectSession, sessionChanged } from '../store/sessionSlice';
import { createSessionManager, restoreSession } from './account/createSessionManager';
import { createApiClient } from './api/createApiClient';
import { createChatService } from './assistant/createChatService';
import { createBuildService } from './builds/createBuildService';
import { createCatalogueQuery, loadCachedCatalogue } from './catalogue/catalogueQuery';
import { listCustomGames } from './database/customGameRepository';
import { deleteOrphanedThreads, failInterruptedMessages } from './database/messageRepository';
import { migrateDatabase } from './database/migrations';
import { getOrCreateDeviceId } from './database/settingsRepository';
import { createDraftWriter, loadDraft } from './draftPersistence';
import { CATALOGUE_KEY, CUSTOM_GAMES_KEY, USER_DATA_KEY } from './queryKeys';
import { createSyncEngine } from './sync/createSyncEngine';

async function createQueryClient(database) {
  // networkMode 'always' keeps SQLite queries and mutations running offline. Every write
  // invalidates its queries, so none goes stale with time.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryData(CATALOGUE_KEY, await loadCachedCatalogue(database));
  queryClient.setQueryData(CUSTOM_GAMES_KEY, await database.read(listCustomGames));
  return queryClient;
}

/** @typedef {Awaited<ReturnType<typeof createRuntime>>} Runtime */

/**
 * Opens the database, restores the stored state and connects the services to each other. It makes
 * no request; `startBackgroundTasks` does.
 *
 * @param {import('./createServices').Services} services
 * @param {{isRetry: boolean}} options
 */
export async function createRuntime(services, { isRetry }) {
  const { sessionStore, getTimeMs } = services;
  const database = await services.openDatabase({ isRetry });
  await migrateDatabase(database);

  const store = createAppStore({
    draft: await loadDraft(database),
    session: await restoreSession({ database, sessionStore }),
  });
  const deviceId = await database.write(async (connection) => {
    await failInterruptedMessages(connection);
    await deleteOrphanedThreads(connection, store.getState().draft.id);
    return getOrCreateDeviceId(connection);
  });

  const queryClient = await createQueryClient(database);
  const refreshUserData = () => queryClient.invalidateQueries({ queryKey: USER_DATA_KEY });
  const api = createApiClient({ baseUrl: services.apiBaseUrl, fetch: services.fetch });
  const sessionManager = createSessionManager({
    database,
    api,
    sessionStore,
    getSession: () => selectSession(store.getState()),
    setSession: (session) => {
      store.dispatch(sessionChanged(session));
      refreshUserData();
    },
  });

  const dependencies = { database, api, sessionManager, deviceId, getTimeMs };
  const syncEngine = createSyncEngine({ ...dependencies, onDataChange: refreshUserData });
  const buildService = createBuildService({
    ...dependencies,
    onChange: () => {
      syncEngine.requestSync();
      return refreshUserData();
    },
  });

  return {
    store,
    queryClient,
    database,
    api,
    sessionManager,
    syncEngine,
    buildService,
    chatService: createChatService({ ...dependencies, onChange: refreshUserData }),
    catalogueQuery: createCatalogueQuery({ database, api }),
    draftWriter: createDraftWriter({ database, store }),
  };
}
