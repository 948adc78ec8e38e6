import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves a single-page app: a path with no file gets `index.html`. */
export function startStaticServer(root: string, hostname: string, port: number): void {
  const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  serve({ fetch: app.fetch, hostname, port });
}
