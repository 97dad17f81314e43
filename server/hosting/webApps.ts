import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { ClientConfig } from '#domain/api/clientConfig';
import type { Module } from '../context.ts';
import { PACKAGE_ROOT } from '../packageRoot.ts';
import { Refusal } from '../refusals.ts';
import { securePage } from './pagePolicy.ts';
import type { OptionalServices } from './settings.ts';

export type ClientConfigFor = (request: FastifyRequest) => ClientConfig;

/** For a route that serves a page or a file: anyone may call it, and it is no part of the API's reference. */
export const PAGE_ROUTE = { config: { access: 'public' }, schema: { hide: true } } as const;

const HASHED_FILES = { immutable: true, maxAge: '1y' };

export function optionalClientConfig(settings: OptionalServices): Pick<ClientConfig, 'bugsnag' | 'mapTiles'> {
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_NOTIFY_URL: notifyUrl = null, MAP_TILES_URL: url } = settings;
  return {
    bugsnag: apiKey ? { apiKey, notifyUrl } : null,
    mapTiles: url ? { url, attribution: settings.MAP_TILES_ATTRIBUTION } : null,
  };
}

/** Serves a build in `dist/`. Any path under it that names no file is one of its screens, and gets index.html. */
export function singlePageApp(name: string, configFor: ClientConfigFor, dist = join(PACKAGE_ROOT, 'dist')): Module {
  const root = join(dist, name);
  return async (app) => {
    if (!app.hasPlugin('@fastify/static')) await app.register(fastifyStatic, { serve: false, preCompressed: true });
    app.get(`/${name}`, PAGE_ROUTE, ({ url }, reply) => reply.redirect(url.replace(/^[^?]*/, `/${name}/`)));
    app.get<{ Params: { '*': string } }>(`/${name}/*`, PAGE_ROUTE, async (request, reply) => {
      const path = request.params['*'];
      if (extname(path) !== '' && path !== 'index.html') {
        if (!/^[\w@-]+([./][\w@-]+)*$/.test(path)) throw new Refusal('not_found', { what: 'file' });
        // A service worker fetches under the policy that its own file came with.
        if (path === 'sw.js') securePage(reply, configFor(request));
        reply.header('vary', 'accept-encoding');
        return reply.sendFile(path, root, path.startsWith('assets/') ? HASHED_FILES : {});
      }
      if (!existsSync(join(root, 'index.html'))) throw new Refusal('not_built', { name });
      return securePage(reply, configFor(request)).sendFile('index.html', root);
    });
  };
}

/** The app, the console, and the settings that they start from. */
export function webApps(configFor: ClientConfigFor, dist?: string): Module[] {
  const clientConfig: Module = (app) => {
    const schema = { summary: 'What the browser app and the console start from', response: { 200: ClientConfig } };
    app.get('/client-config', { config: { access: 'public' }, schema }, async (request) => configFor(request));
  };
  return [clientConfig, singlePageApp('app', configFor, dist), singlePageApp('console', configFor, dist)];
}
