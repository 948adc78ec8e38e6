import { Hono } from 'hono';

import { mockRoute } from './apiRoutes';

import { createStandInApi } from '@dev/servers/standInApi';

/**
 * The stand-in API plus the real server's change feed, tombstones and thumbnails, for one account.
 * A file's content is text, and its thumbnail is that text with a prefix.
 */
export function createPhotoServer({ feedPageSize = 100 } = {}) {
  const standInApi = createStandInApi();
  const app = new Hono();
  const requests = [];
  let records = new Map();
  let knownRevisions = [0];
  // Like the real server, a restored one never reissues a revision that it lost.
  let lastIssuedRevision = 0;
  const api = { fetch: app.fetch };

  const getRemoteUrl = (id) => `http://127.0.0.1/photos/${id}`;

  function issueRevision() {
    knownRevisions.push(++lastIssuedRevision);
    return lastIssuedRevision;
  }

  function addPhoto({ id = crypto.randomUUID(), content = 'remote', ...fields } = {}) {
    const defaults = { petId: null, takenAt: new Date().toISOString(), deleted: false };
    const revision = issueRevision();
    records.set(id, { ...defaults, ...fields, id, content, revision, remoteUrl: getRemoteUrl(id) });
    return id;
  }

  function deletePhoto(id) {
    if (!records.get(id)?.deleted)
      records.set(id, { id, deleted: true, revision: issueRevision() });
  }

  /** A `mockRoute` that replaces the previous one, and lasts until the returned function is called. */
  function intercept(route, handler) {
    const restoreRoutes = () => (api.fetch = app.fetch);
    restoreRoutes();
    mockRoute({ api }, route, handler);
    return restoreRoutes;
  }

  app.use('/photos/*', async (context, next) => {
    const { headers } = context.req.raw;
    const response = await standInApi.fetch('http://127.0.0.1/account', { headers });
    return response.ok ? next() : response;
  });
  app.get('/photos', (context) => {
    const sinceRevision = Number(context.req.query('sinceRevision'));
    if (!knownRevisions.includes(sinceRevision)) {
      return context.json({ items: [], revision: 0, hasMore: records.size > 0 });
    }
    const changes = [...records.values()]
      .filter(({ revision }) => revision > sinceRevision)
      .sort((first, second) => first.revision - second.revision);
    const items = changes.slice(0, feedPageSize);
    const hasMore = changes.length > items.length;
    return context.json({
      items,
      hasMore,
      revision: hasMore ? items.at(-1).revision : knownRevisions.at(-1),
    });
  });
  app.post('/photos', async (context) => {
    const { id, file, ...fields } = await context.req.parseBody();
    if (records.get(id)?.deleted) return context.json({ code: 'photo_deleted' }, 410);
    if (!records.has(id)) addPhoto({ ...fields, id, content: await file.text() });
    return context.json({ id, remoteUrl: getRemoteUrl(id) });
  });
  app.get('/photos/:id/:variant?', (context) => {
    const { id, variant } = context.req.param();
    const content = records.get(id)?.content;
    if (!content) return context.json({ code: 'not_found' }, 404);
    return context.text(variant ? `thumbnail of ${content}` : content);
  });
  app.delete('/photos/:id', (context) => {
    deletePhoto(context.req.param('id'));
    return context.body(null, 204);
  });
  app.notFound((context) => standInApi.fetch(context.req.raw));

  return {
    ...standInApi,
    addPhoto,
    deletePhoto,
    getPhoto: (id) => records.get(id),
    getPhotoIds: () => [...records.values()].filter(({ deleted }) => !deleted).map(({ id }) => id),
    /** `route` is a method and a path, such as "POST /photos". */
    countRequests: (route) => requests.filter((other) => other === route).length,
    /** Returns a function that restores the server to its present state. */
    createBackup() {
      const backup = { records: new Map(records), knownRevisions: [...knownRevisions] };
      return () => ({ records, knownRevisions } = backup);
    },
    intercept,
    /** Holds the requests to `route`, before or after the server processes them, until `release()`. */
    hold(route, { isProcessed = false } = {}) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      intercept(route, async (_request, forward) => {
        const response = isProcessed ? await forward() : null;
        await released;
        return response ?? forward();
      });
      return release;
    },
    async fetch(request) {
      requests.push(`${request.method} ${new URL(request.url).pathname}`);
      return api.fetch(request);
    },
  };
}
