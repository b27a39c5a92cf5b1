import Constants from 'expo-constants';

import { fetchAssistantReply } from '../../services/api/assistantApi';
import { requestSignInCode } from '../../services/api/authApi';
import { createApiClient } from '../../services/api/createApiClient';
import { resolveApiBaseUrl } from '../../services/api/resolveApiBaseUrl';
import { createTestServices } from '../support/createTestServices';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

describe('the API client', () => {
  let services;
  let api;

  beforeEach(() => {
    services = createTestServices();
    api = createApiClient({ baseUrl: services.apiBaseUrl, fetch: services.fetch });
  });
  afterEach(() => jest.useRealTimers());

  test('sends the access token as a Bearer header', async () => {
    await fetchAssistantReply(api, 'token', {});

    expect(services.server.getRequests('POST /assistant')[0].accessToken).toBe('token');
  });

  test('reports the code, status and Retry-After of an error', async () => {
    services.server.failRoute('POST /auth/request', 429, 'rate_limited', { 'Retry-After': '90' });

    await expect(requestSignInCode(api, 'sam@example.com')).rejects.toMatchObject({
      code: 'rate_limited',
      status: 429,
      retryAfterSeconds: 90,
    });
  });

  test.each([
    ['http_error', 'a proxy error page', () => new Response('<html>', { status: 502 })],
    ['invalid_response', 'a captive portal page', () => new Response('<html>')],
    ['invalid_response', 'an empty body', () => new Response('')],
    ['invalid_response', 'JSON of another shape', () => new Response('{"text":null}')],
    ['network_error', 'a lost connection', () => Promise.reject(new TypeError('Failed'))],
  ])('reports %s for %s', async (code, _description, handleRequest) => {
    services.server.overrideRoute('POST /assistant', handleRequest);

    await expect(fetchAssistantReply(api, null, {})).rejects.toMatchObject({ code });
  });

  test('times an assistant request out after 30 s', async () => {
    jest.useFakeTimers();
    services.server.delayRoute('POST /assistant');
    const handleError = jest.fn();
    fetchAssistantReply(api, null, {}).catch(handleError);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });
});

describe('resolveApiBaseUrl', () => {
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
    jest.restoreAllMocks();
  });

  test('prefers EXPO_PUBLIC_API_URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

    expect(resolveApiBaseUrl()).toBe('https://api.example.com');
  });

  test("uses port 8000 on the bundler's host in development", () => {
    Constants.expoConfig.hostUri = 'laptop.example:8081';

    expect(resolveApiBaseUrl()).toBe('http://laptop.example:8000');
  });

  test('requires EXPO_PUBLIC_API_URL in a release', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);

    expect(resolveApiBaseUrl).toThrow('EXPO_PUBLIC_API_URL');
  });
});
