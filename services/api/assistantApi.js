import * as v from 'valibot';

const ASSISTANT_TIMEOUT_MS = 30_000;

const replySchema = v.object({ text: v.pipe(v.string(), v.nonEmpty()) });

/**
 * @param {import('./createApiClient').ApiClient} api
 * @param {string | null} accessToken null for a guest
 * @param {{buildSummary: object, messages: {role: string, text: string}[]}} body
 * @returns {Promise<string>} the reply's text
 */
export async function fetchAssistantReply(api, accessToken, body) {
  const { text } = await api.request('POST', '/assistant', {
    accessToken,
    body,
    responseSchema: replySchema,
    timeoutMs: ASSISTANT_TIMEOUT_MS,
  });
  return text;
}
