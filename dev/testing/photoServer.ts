import { Hono } from 'hono';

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
  let interceptor = null;

  const getRevision = () => Math.max(0, ...[...records.values()].map(({ revision }) => revision));
  const getRemoteUrl = (id) => `http://127.0.0.1/photos/${id}`;

  function addPhoto({ id = crypto.randomUUID(), content = 'remote', ...fields } = {}) {
    const defaults = { petId: null, takenAt: new Date().toISOString(), deleted: false };
    const revision = getRevision() + 1;
    records.set(id, { ...defaults, ...fields, id, content, revision, remoteUrl: getRemoteUrl(id) });
    return id;
  }

  function deletePhoto(id) {
    if (!records.get(id)?.deleted) records.set(id, { id, deleted: true, revision: getRevision() + 1 });
  }

  app.use('/photos/*', async (context, next) => {
    const { headers } = context.req.raw;
    const response = await standInApi.fetch('http://127.0.0.1/account', { headers });
    return response.ok ? next() : response;
  });
  app.get('/photos', (context) => {
    const changes = [...records.values()]
      .filter(({ revision }) => revision > Number(context.req.query('sinceRevision')))
      .sort((first, second) => first.revision - second.revision);
    const items = changes.slice(0, feedPageSize);
    const hasMore = changes.length > items.length;
    return context.json({ items, hasMore, revision: hasMore ? items.at(-1).revision : getRevision() });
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
      const backup = new Map(records);
      return () => (records = new Map(backup));
    },
    /** `handle(respond, request)` answers `route`, until the returned function is called. */
    intercept(route, handle) {
      interceptor = { route, handle };
      return () => (interceptor = null);
    },
    /** Holds the requests to `route`, before or after the server processes them, until `release()`. */
    hold(route, { isProcessed = false } = {}) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      this.intercept(route, async (respond) => {
        const response = isProcessed ? await respond() : null;
        await released;
        return response ?? respond();
      });
      return () => {
        interceptor = null;
        release();
      };
    },
    async fetch(request) {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      requests.push(route);
      const respond = () => app.fetch(request);
      return route === interceptor?.route ? interceptor.handle(respond, request) : respond();
    },
  };
}
