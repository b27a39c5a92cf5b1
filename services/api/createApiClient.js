import createClient from 'openapi-fetch';
import * as v from 'valibot';

import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

function createResponseError(response, body) {
  const retryAfter = response.headers.get('Retry-After');
  return new ApiError({
    code: typeof body?.code === 'string' ? body.code : 'http_error',
    message: body?.message ?? `The server responded with status ${response.status}`,
    status: response.status,
    retryAfterSeconds: /^\d+$/.test(retryAfter) ? Number(retryAfter) : null,
  });
}

function parseResponseBody(text, schema, status) {
  try {
    const body = JSON.parse(text);
    v.assert(schema, body);
    return body;
  } catch (error) {
    throw new ApiError({ code: 'invalid_response', message: error.message, status });
  }
}

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

/** @param {{baseUrl: string, fetch: (request: Request) => Promise<Response>}} options */
export function createApiClient({ baseUrl, fetch }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl, fetch });

  async function sendWithTimeout(method, path, init, timeoutMs) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await client.request(method, path, { ...init, signal: controller.signal });
    } catch (error) {
      // Native fetch rejects with FetchError on abort, so only the signal identifies a timeout.
      const code = controller.signal.aborted ? 'timeout' : 'network_error';
      throw new ApiError({ code, message: `${method} ${path} failed: ${error.message}` });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /**
     * Resolves to the JSON body once it satisfies the valibot `responseSchema`, and to null
     * without a schema. Rejects with an ApiError for every status outside 2xx.
     */
    async request(method, path, options) {
      const { params, body, accessToken, responseSchema, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
      const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
      const init = { params, body, headers, parseAs: 'text' };
      const { data, error, response } = await sendWithTimeout(method, path, init, timeoutMs);

      if (!response.ok) throw createResponseError(response, error);
      return responseSchema ? parseResponseBody(data, responseSchema, response.status) : null;
    },
  };
}
