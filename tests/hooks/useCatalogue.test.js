import { useCatalogue } from '../../hooks/useCatalogue';
import catalogue from '../fixtures/catalogue.json';
import { createErrorResponse } from '../support/createFakeServer';
import { createTestServices } from '../support/createTestServices';
import { actAndFlush, renderRuntimeHook } from '../support/renderRuntimeHook';

const ROUTE = 'GET /catalogue';
const NEXT_CATALOGUE = { ...catalogue, version: 'next' };
const CACHED_RESULT = { status: 'ready', catalogueIndex: { version: catalogue.version } };

let services;
let server;

const renderCatalogue = () => renderRuntimeHook(useCatalogue, services);
const fillCache = async () => (await renderCatalogue()).unmount();

beforeEach(() => {
  services = createTestServices();
  ({ server } = services);
});
afterEach(() => jest.restoreAllMocks());

test('is loading until the first download ends', async () => {
  const releaseResponses = server.delayRoute(ROUTE);
  const { result } = await renderCatalogue();
  expect(result.current).toMatchObject({ status: 'loading', catalogueIndex: null });

  await actAndFlush(releaseResponses);
  expect(result.current).toMatchObject({ ...CACHED_RESULT, isStale: false });
});

test('is unavailable offline without a cache, and downloads on reconnection', async () => {
  services.setOnline(false);
  const { result } = await renderCatalogue();
  expect(result.current.status).toBe('unavailable');

  await actAndFlush(() => services.setOnline(true));
  expect(result.current.status).toBe('ready');
});

test('recovers from a failed download on refresh', async () => {
  const restoreRoute = server.failRoute(ROUTE, 503, 'catalogue_unavailable');
  const { result } = await renderCatalogue();
  restoreRoute();

  await actAndFlush(result.current.refresh);

  expect(result.current).toMatchObject({ ...CACHED_RESULT, isStale: false });
});

test('returns the cache while the response is slow', async () => {
  await fillCache();
  const releaseResponses = server.delayRoute(ROUTE);

  const { result } = await renderCatalogue();

  expect(result.current).toMatchObject({ ...CACHED_RESULT, isStale: false });
  await actAndFlush(releaseResponses);
});

test.each([
  ['an error', () => createErrorResponse(503, 'catalogue_unavailable')],
  ['truncated JSON', () => new Response(JSON.stringify(NEXT_CATALOGUE).slice(0, 500))],
  ['a broken reference', () => new Response(JSON.stringify({ ...NEXT_CATALOGUE, parts: [] }))],
])('keeps the cache, marked stale, after %s', async (_description, handleRequest) => {
  await fillCache();
  server.overrideRoute(ROUTE, handleRequest);
  const { result, unmount } = await renderCatalogue();
  expect(result.current).toMatchObject({ ...CACHED_RESULT, isStale: true });
  unmount();

  services.setOnline(false);
  expect((await renderCatalogue()).result.current).toMatchObject(CACHED_RESULT);
});

test('downloads again when the cache is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await fillCache();
  services.sqlite.query("UPDATE settings SET value_json = '{' WHERE key = 'catalogue'");

  expect((await renderCatalogue()).result.current).toMatchObject(CACHED_RESULT);
});

test('uses a download that cannot be cached', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { result } = await renderCatalogue();
  services.sqlite.failWrites();

  await actAndFlush(() => server.publishCatalogue(NEXT_CATALOGUE));

  expect(result.current.catalogueIndex.version).toBe('next');
});

test('revalidates on foreground without rendering again on a 304', async () => {
  const useHook = jest.fn(useCatalogue);
  await renderRuntimeHook(useHook, services);
  useHook.mockClear();

  services.setFocused(false);
  await actAndFlush(() => services.setFocused(true));

  expect(server.getRequests(ROUTE).at(-1).query).toEqual({ version: catalogue.version });
  expect(useHook).not.toHaveBeenCalled();
});

test('makes one request for many callers', async () => {
  await renderRuntimeHook(() => [useCatalogue(), useCatalogue(), useCatalogue()], services);

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

test('loads a new version on a live event', async () => {
  const { result } = await renderCatalogue();

  await actAndFlush(() => server.publishCatalogue(NEXT_CATALOGUE));

  expect(result.current.catalogueIndex.version).toBe('next');
});
