import { randomUUID } from 'node:crypto';

import catalogueFixture from '../fixtures/catalogue.json';
import { createFakeSocket } from './createFakeSocket';

export const SIGN_IN_CODE = '123456';
export const ASSISTANT_REPLY = 'This power supply has enough headroom.';

const createJsonResponse = (body) => new Response(JSON.stringify(body));
const createEmptyResponse = (status) => new Response(null, { status });

/** Returns a response with the API's error body. */
export function createErrorResponse(status, code, headers) {
  return new Response(JSON.stringify({ code, message: code }), { status, headers });
}

/** An in-memory implementation of the API and of `/live`, which several devices can share. */
export function createFakeServer({
  catalogue = catalogueFixture,
  pageSize = 200,
  buildLimit = 1_000,
} = {}) {
  const usersByEmail = new Map();
  const usersByToken = new Map();
  const tokensBySocket = new Map();
  const overrides = new Map();
  const requests = [];
  let publishedCatalogue = catalogue;

  const listRecords = (user) => [...user.rows.values()].map(({ record }) => record);

  function getAuthErrorCode(accessToken) {
    const user = usersByToken.get(accessToken);
    if (!user) return 'invalid_session';
    return usersByEmail.get(user.email) === user ? null : 'account_deleted';
  }

  function closeRevokedSockets() {
    for (const [socket, accessToken] of tokensBySocket) {
      if (accessToken && getAuthErrorCode(accessToken)) socket.emitClose(4401);
    }
  }

  function verifyCode({ body }) {
    if (body.code !== SIGN_IN_CODE) return createErrorResponse(401, 'invalid_code');
    const email = body.email.trim().toLowerCase();
    const user = usersByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      revision: 0,
      rows: new Map(),
    };
    const accessToken = randomUUID();
    usersByEmail.set(email, user);
    usersByToken.set(accessToken, user);
    const expiresAt = '2099-01-01T00:00:00.000Z';
    return createJsonResponse({ userId: user.id, email, accessToken, expiresAt });
  }

  function getBuildPage({ query }, user) {
    const since = Number(query.since);
    const rows = [...user.rows.values()]
      .filter(({ revision }) => revision > since)
      .sort((left, right) => left.revision - right.revision);
    const pageRows = rows.slice(0, pageSize);
    return createJsonResponse({
      builds: pageRows.map(({ record }) => record),
      cursor: pageRows.at(-1)?.revision ?? since,
      hasMore: rows.length > pageSize,
    });
  }

  function putBuild({ body }, user) {
    const storedRecord = user.rows.get(body.id)?.record;
    if (storedRecord?.updatedAt >= body.updatedAt) return createJsonResponse(storedRecord);

    const otherBuilds = listRecords(user).filter(({ id, deleted }) => !deleted && id !== body.id);
    if (!body.deleted && otherBuilds.length >= buildLimit) {
      return createErrorResponse(409, 'build_limit_reached');
    }
    const record = { ...body, ownerId: user.id };
    user.revision += 1;
    user.rows.set(record.id, { record, revision: user.revision });
    for (const [socket, accessToken] of tokensBySocket) {
      if (usersByToken.get(accessToken) === user) socket.emitMessage({ type: 'builds' });
    }
    return createJsonResponse(record);
  }

  const requireUser = (handleRequest) => (request) => {
    const errorCode = getAuthErrorCode(request.accessToken);
    if (errorCode) return createErrorResponse(401, errorCode);
    return handleRequest(request, usersByToken.get(request.accessToken));
  };

  const handlers = {
    'GET /catalogue': ({ query }) =>
      query.version === publishedCatalogue.version
        ? createEmptyResponse(304)
        : createJsonResponse(publishedCatalogue),
    'POST /auth/request': () => createEmptyResponse(204),
    'POST /auth/verify': verifyCode,
    'POST /auth/sign-out': requireUser(({ accessToken }) => {
      usersByToken.delete(accessToken);
      closeRevokedSockets();
      return createEmptyResponse(204);
    }),
    'DELETE /account/data': requireUser((_request, user) => {
      usersByEmail.delete(user.email);
      closeRevokedSockets();
      return createEmptyResponse(204);
    }),
    'GET /builds': requireUser(getBuildPage),
    'PUT /builds': requireUser(putBuild),
    'POST /assistant': () => createJsonResponse({ text: ASSISTANT_REPLY }),
  };

  function overrideRoute(route, handleRequest) {
    overrides.set(route, handleRequest);
    return () => overrides.delete(route);
  }

  return {
    async fetch(fetchRequest) {
      const { pathname, searchParams } = new URL(fetchRequest.url);
      const bodyText = await fetchRequest.text();
      const request = {
        route: `${fetchRequest.method} ${pathname.replace(/^\/builds\/.+/, '/builds')}`,
        query: Object.fromEntries(searchParams),
        body: bodyText ? JSON.parse(bodyText) : null,
        accessToken: fetchRequest.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
      };
      requests.push(request);
      const createResponse = () => handlers[request.route](request);
      return (await overrides.get(request.route)?.(request, createResponse)) ?? createResponse();
    },

    createSocket(url) {
      const socket = createFakeSocket(url, ({ accessToken }) => {
        tokensBySocket.set(socket, accessToken);
        if (getAuthErrorCode(accessToken)) socket.emitClose(4401);
        else socket.emitMessage({ type: 'authenticated' });
      });
      tokensBySocket.set(socket, null);
      return socket;
    },

    /**
     * Answers a route, such as 'PUT /builds', with `handleRequest(request, createResponse)` until
     * the returned function is called. A handler that returns nothing gets the normal response.
     */
    overrideRoute,

    /** Answers a route with an error until the returned function is called. */
    failRoute: (route, status, code, headers) =>
      overrideRoute(route, () => createErrorResponse(status, code, headers)),

    /** Handles a route's requests, but delays the responses until the returned function is called. */
    delayRoute(route) {
      let releaseResponses;
      const released = new Promise((resolve) => (releaseResponses = resolve));
      const removeOverride = overrideRoute(route, (_request, createResponse) => {
        const response = createResponse();
        return released.then(() => response);
      });
      return () => {
        removeOverride();
        releaseResponses();
      };
    },

    /** Returns the `{query, body, accessToken}` of each request to a route. */
    getRequests: (route) => requests.filter((request) => request.route === route),

    /** Returns an account's records, tombstones included. */
    getRecords: (email) => (usersByEmail.has(email) ? listRecords(usersByEmail.get(email)) : []),

    publishCatalogue(nextCatalogue) {
      publishedCatalogue = nextCatalogue;
      for (const socket of tokensBySocket.keys()) socket.emitMessage({ type: 'catalogue' });
    },

    expireSessions() {
      usersByToken.clear();
      closeRevokedSockets();
    },

    /** Loses every build and session, like a restore of an old backup with a new JWT secret. */
    restoreEmptyBackup() {
      for (const user of usersByEmail.values()) {
        Object.assign(user, { revision: 0, rows: new Map() });
      }
      usersByToken.clear();
      closeRevokedSockets();
    },
  };
}
