import * as v from 'valibot';

// The server answers only after its SMTP server has accepted the message.
const CODE_REQUEST_TIMEOUT_MS = 30_000;

const sessionSchema = v.object({
  userId: v.pipe(v.string(), v.nonEmpty()),
  email: v.string(),
  accessToken: v.string(),
  expiresAt: v.string(),
});

/** Asks the server to email a sign-in code. */
export function requestSignInCode(api, email) {
  return api.request('POST', '/auth/request', {
    body: { email },
    timeoutMs: CODE_REQUEST_TIMEOUT_MS,
  });
}

/** @returns {Promise<{userId: string, email: string, accessToken: string, expiresAt: string}>} */
export function verifySignInCode(api, { email, code }) {
  return api.request('POST', '/auth/verify', {
    body: { email, code },
    responseSchema: sessionSchema,
  });
}

/** Revokes `accessToken` on the server. */
export function revokeSession(api, accessToken) {
  return api.request('POST', '/auth/sign-out', { accessToken });
}

/** Deletes the user with all builds and sessions on the server. */
export function deleteServerAccount(api, accessToken) {
  return api.request('DELETE', '/account/data', { accessToken });
}
