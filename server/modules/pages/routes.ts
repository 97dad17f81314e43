import { hash } from 'node:crypto';
import { z } from 'zod';
import { languageAmong } from '#domain/languages';
import type { Module } from '../../context.ts';
import { STYLE } from './html.ts';
import { PAGE_NAMES, PageService } from './service.ts';

const directives = {
  'default-src': ["'none'"],
  'style-src': [`'sha256-${hash('sha256', STYLE, 'base64')}'`],
  'frame-ancestors': ["'none'"],
};

/** Firebase adds its own `lang` to the address of a sign-in link. */
const querystring = z.object({ lang: z.union([z.string(), z.array(z.string())]).optional() });

export const pageRoutes: Module = (app, context) => {
  const pages = context.use(PageService);

  for (const page of PAGE_NAMES) {
    const schema = { summary: `The ${page} page, as HTML`, querystring };
    app.get(`/${page}`, { config: { access: 'public' }, schema }, async ({ query, headers }, reply) => {
      // Browsers list languages in order of preference.
      const accepted = headers['accept-language']?.match(/[a-z][\w-]+/gi) ?? [];
      const html = await pages.render(page, languageAmong([query.lang ?? [], accepted].flat()));
      reply.helmet({
        contentSecurityPolicy: { useDefaults: false, directives },
        referrerPolicy: { policy: 'no-referrer' },
      });
      return reply.type('text/html; charset=utf-8').header('vary', 'accept-language').send(html);
    });
  }
};
