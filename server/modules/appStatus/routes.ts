import { AppStatus, LeastVersionInput, NoticeInput, PlatformParams } from '#domain/api/appStatus';
import { VersionQuery } from '#domain/api/common';
import { APP_HEADERS } from '#domain/appVersion';
import type { Api, Module } from '../../context.ts';
import { withEtag } from '../../http/etags.ts';
import { AppStatusService } from './service.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For what an app needs however old it is: its charts, word of its update, and deleting the account. */
    servesOldApps?: boolean;
  }
}

const config = { access: 'admin' } as const;
const response = { 200: AppStatus };

/** On every route. A request that names no version is served. */
function refuseOldApps(app: Api, status: AppStatusService): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const [platform, version] = [request.headers[APP_HEADERS.platform], request.headers[APP_HEADERS.version]];
    if (typeof platform !== 'string' || typeof version !== 'string') return done();
    void status
      .refusalFor({ platform, version })
      .then((refusal) => done(refusal && !request.routeOptions.config.servesOldApps ? refusal : undefined));
  });
}

export const appStatusRoutes: Module = (app, { use, actorOf }) => {
  const status = use(AppStatusService);
  refuseOldApps(app, status);

  app.get(
    '/app-status',
    {
      config: { access: 'public', servesOldApps: true },
      onSend: withEtag,
      schema: {
        summary: "The least version of each app, and the chain's notice",
        description:
          `An app names itself in the headers \`${APP_HEADERS.platform}\` and \`${APP_HEADERS.version}\`. One that is ` +
          'too old gets 426 `update_required`, except here and on the routes that charts and deleting an account need.',
        response,
      },
    },
    () => status.current(),
  );

  app.get(
    '/operator/app-status',
    { config, schema: { summary: 'The same, with no second of delay after a change', response } },
    () => status.read(),
  );

  app.put(
    '/operator/app-versions/:platform',
    {
      config,
      schema: { summary: 'Ask older apps to update', params: PlatformParams, body: LeastVersionInput, response },
    },
    (request) => status.setLeast(actorOf(request), request.params.platform, request.body),
  );

  app.delete(
    '/operator/app-versions/:platform',
    {
      config,
      schema: { summary: 'Serve every version again', params: PlatformParams, querystring: VersionQuery, response },
    },
    (request) => status.replaceLeast(actorOf(request), request.params.platform, request.query.version),
  );

  app.put(
    '/operator/notice',
    { config, schema: { summary: 'Set the notice that the app shows', body: NoticeInput, response } },
    (request) => status.setNotice(actorOf(request), request.body),
  );

  app.delete(
    '/operator/notice',
    { config, schema: { summary: 'Remove the notice', querystring: VersionQuery, response } },
    (request) => status.replaceNotice(actorOf(request), request.query.version),
  );
};
